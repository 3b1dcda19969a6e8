export * from './fakeClock';
export * from './fakeLocationService';
export * from './fakeNotificationService';
export * from './fakePermissionService';
export * from './fakePushGateway';
export * from './fakeServices';
export * from './fakeSocketFactory';
export * from './memoryStorage';
