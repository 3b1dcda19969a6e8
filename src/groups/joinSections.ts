import type { Coordinate } from '../types/geo';
import type { TimeSlicer } from '../utils/TimeSlicer';

/** A map converts one line's points without yielding, so a longer line is split. */
export const MAX_LINE_POINT_COUNT = 1000;

/** A piece of road. Sections that meet have a node key in common. */
export interface Section {
  path: Coordinate[];
  startKey: string;
  endKey: string;
}

interface Step {
  /** The points in the direction of travel. */
  path: Coordinate[];
  nodeKey: string;
}

function getNodeKey({ latitude, longitude }: Coordinate): string {
  return `${latitude},${longitude}`;
}

export function createSection(path: Coordinate[]): Section {
  return {
    path,
    startKey: getNodeKey(path[0]),
    endKey: getNodeKey(path[path.length - 1]),
  };
}

function createStep(section: Section, originKey: string): Step {
  return section.startKey === originKey
    ? { path: section.path, nodeKey: section.endKey }
    : { path: [...section.path].reverse(), nodeKey: section.startKey };
}

/** `path` must start where the last of `lines` ends. */
function extendLines(lines: Coordinate[][], path: Coordinate[]): void {
  const line = lines[lines.length - 1];
  if (line.length > 1 && line.length + path.length > MAX_LINE_POINT_COUNT) {
    lines.push([...path]);
  } else {
    line.push(...path.slice(1));
  }
}

/**
 * Returns few lines that cover exactly `sections`. A depth-first search draws each
 * connected set in one stroke, and retraces a section at most once.
 */
export async function joinSections(
  sections: readonly Section[],
  slicer: TimeSlicer,
): Promise<Coordinate[][]> {
  const sectionsByNode = new Map<string, Section[]>();
  await slicer.forEach(sections, section => {
    for (const key of [section.startKey, section.endKey]) {
      sectionsByNode.set(key, [...(sectionsByNode.get(key) ?? []), section]);
    }
  });

  const lines: Coordinate[][] = [];
  const remainingSections = new Set(sections);
  for (const firstSection of sections) {
    if (!remainingSections.has(firstSection)) {
      continue;
    }
    lines.push([firstSection.path[0]]);
    const steps: Step[] = [{ path: [], nodeKey: firstSection.startKey }];
    // Retraced only if another section follows.
    const poppedSteps: Step[] = [];

    while (steps.length > 0) {
      if (slicer.isYieldDue()) {
        await slicer.yieldIfDue();
      }
      const { nodeKey } = steps[steps.length - 1];
      const section = sectionsByNode
        .get(nodeKey)!
        .find(candidate => remainingSections.has(candidate));
      if (!section) {
        poppedSteps.push(steps.pop()!);
        continue;
      }
      for (const step of poppedSteps.splice(0)) {
        extendLines(lines, [...step.path].reverse());
      }
      const nextStep = createStep(section, nodeKey);
      remainingSections.delete(section);
      steps.push(nextStep);
      extendLines(lines, nextStep.path);
    }
  }
  return lines;
}
