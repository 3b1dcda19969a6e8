/** What the global set-up passes to the test workers. */
export interface TestEnvironment {
  apiUrl: string;
  previewUrl: string;
  /** Holds one captured mail a line, as JSON. */
  mailLogPath: string;
  /** The time at which each phone's clock starts. */
  clockStartMs: number;
}

export function setTestEnvironment(environment: TestEnvironment): void {
  process.env.TURAS_TEST_ENVIRONMENT = JSON.stringify(environment);
}

export function getTestEnvironment(): TestEnvironment {
  return JSON.parse(process.env.TURAS_TEST_ENVIRONMENT!);
}
