import type { Group, GroupProgress } from '../api/generated';
import type { TimeSlicer } from '../utils/TimeSlicer';
import type { CompletionChange } from './manualCompletions';
import {
  sumLengthsM,
  type NetworkStreet,
  type StreetNetwork,
  type StreetSection,
} from './streetNetwork';

/** An absent bitset has no bit set. */
export interface StreetProgress extends Partial<Omit<GroupProgress, 'group'>> {
  ownClaims?: Group['own_claims'];
  /** Applied over the bitsets, in order. */
  changes?: readonly CompletionChange[];
}

export interface Street extends NetworkStreet {
  status: 'pending' | 'claimed' | 'completed' | 'excluded';
  completedSections: StreetSection[];
  completedLengthM: number;
  /** Non-null while the user is the one who has claimed it. */
  ownClaimExpiresAt: string | null;
  /** `other` is visible only to an organiser, who can undo it. */
  manualCompletion: 'own' | 'other' | null;
}

export interface StreetList {
  streets: Street[];
  /** Changes when the streets that are not excluded do. */
  includedKey: string;
  /** Changes when the completed sections do. */
  completedKey: string;
  totals: Pick<
    Group,
    | 'street_count'
    | 'completed_street_count'
    | 'length_m'
    | 'completed_length_m'
  >;
}

/** Each hexadecimal digit of `bitset` holds 4 bits, the lowest first. */
function hasBit(bitset: string | undefined, index: number): boolean {
  const digit = parseInt(bitset?.[Math.floor(index / 4)] ?? '0', 16);
  return Math.floor(digit / 2 ** (index % 4)) % 2 === 1;
}

function getCompletion(
  { sections }: NetworkStreet,
  index: number,
  progress: StreetProgress,
  action: CompletionChange['action'] | undefined,
): Pick<Street, 'completedSections' | 'manualCompletion'> {
  if (action === 'complete') {
    return { completedSections: sections, manualCompletion: 'own' };
  }
  if (!hasBit(progress.marked_streets, index)) {
    return {
      completedSections: sections.filter(section =>
        hasBit(progress.completed_sections, section.index),
      ),
      manualCompletion: null,
    };
  }
  if (action !== undefined) {
    // Only the server knows which sections were also walked.
    return { completedSections: [], manualCompletion: null };
  }
  const isOwn = hasBit(progress.own_marked_streets, index);
  return {
    completedSections: sections,
    manualCompletion: isOwn ? 'own' : 'other',
  };
}

function createStreet(
  street: NetworkStreet,
  index: number,
  progress: StreetProgress,
  action: CompletionChange['action'] | undefined,
): Street {
  const completion = getCompletion(street, index, progress, action);
  const ownClaim = progress.ownClaims?.find(
    claim => claim.street_id === street.id,
  );
  let status: Street['status'] = 'pending';
  if (hasBit(progress.excluded_streets, index)) {
    status = 'excluded';
  } else if (completion.completedSections.length === street.sections.length) {
    status = 'completed';
  } else if (hasBit(progress.claimed_streets, index)) {
    status = 'claimed';
  }
  return {
    ...street,
    ...completion,
    status,
    completedLengthM: sumLengthsM(completion.completedSections),
    ownClaimExpiresAt:
      status === 'claimed' && ownClaim ? ownClaim.expires_at : null,
  };
}

export function isIncluded({ status }: Street): boolean {
  return status !== 'excluded';
}

export function isPending({ status }: Street): boolean {
  return status === 'pending' || status === 'claimed';
}

function calculateTotals(streets: Street[]): StreetList['totals'] {
  return {
    street_count: streets.length,
    completed_street_count: streets.filter(
      ({ status }) => status === 'completed',
    ).length,
    length_m: sumLengthsM(streets),
    completed_length_m: streets.reduce(
      (sum, street) => sum + street.completedLengthM,
      0,
    ),
  };
}

export async function createStreetList(
  network: StreetNetwork,
  progress: StreetProgress,
  slicer: TimeSlicer,
): Promise<StreetList> {
  const { changes = [], completed_sections, excluded_streets } = progress;
  const actionsByStreetId = new Map(
    changes.flatMap(({ streetIds, action }) =>
      streetIds.map(id => [id, action] as const),
    ),
  );
  const streets: Street[] = [];
  await slicer.forEach(network.streets, (street, index) => {
    streets.push(
      createStreet(street, index, progress, actionsByStreetId.get(street.id)),
    );
  });
  const includedKey = `${network.key}/${excluded_streets}`;
  return {
    streets,
    includedKey,
    completedKey: `${includedKey}/${completed_sections}/${changes.map(({ id }) => id)}`,
    totals: calculateTotals(streets.filter(isIncluded)),
  };
}
