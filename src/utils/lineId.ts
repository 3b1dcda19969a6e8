/** `routeId` is a community route's id or a walk's `localId`, and contains no slash. */
export function createLineId(routeId: string, lineIndex: number): string {
  return `${routeId}/${lineIndex}`;
}

export function getRouteId(lineId: string): string {
  return lineId.split('/')[0];
}
