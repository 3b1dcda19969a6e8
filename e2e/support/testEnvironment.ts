/** What the global set-up passes to one test worker. */
export interface TestEnvironment {
  apiUrl: string;
  previewUrl: string;
  /** Holds one captured mail a line, as JSON. */
  mailLogPath: string;
  /** The time at which each phone's clock starts. */
  clockStartMs: number;
}

export function setTestEnvironments(environments: TestEnvironment[]): void {
  process.env.TURAS_TEST_ENVIRONMENTS = JSON.stringify(environments);
}

export function listTestEnvironments(): TestEnvironment[] {
  return JSON.parse(process.env.TURAS_TEST_ENVIRONMENTS!);
}

export function getTestEnvironment(): TestEnvironment {
  return listTestEnvironments()[Number(process.env.TEST_PARALLEL_INDEX ?? 0)];
}
