import { randomUUID } from 'node:crypto';
import { millisecondsInDay } from 'date-fns/constants';
import type { ApiClient } from '../../src/api/createApiClient';
import { listPrayerChanges, upsertPrayer } from '../../src/api/generated';
import { formatTimestamp } from '../../src/api/walkConversion';
import { formatLocalDate } from '../../src/utils/format';

interface SamplePrayer {
  text: string;
  daysAgo: number;
  answer?: { text: string; daysAgo: number };
}

const SAMPLE_PRAYERS: SamplePrayer[] = [
  { text: 'Mam, and those who care for her', daysAgo: 110 },
  { text: 'The grandchildren', daysAgo: 110 },
  { text: 'Our parish, and its new curate', daysAgo: 84 },
  { text: 'A neighbour who lost his wife in the autumn', daysAgo: 61 },
  { text: 'The food bank', daysAgo: 33 },
  { text: 'Patience at work', daysAgo: 12 },
  { text: 'Peace wherever there is war', daysAgo: 5 },
  {
    text: 'Work for my nephew',
    daysAgo: 96,
    answer: { text: 'He starts on Monday.', daysAgo: 38 },
  },
  {
    text: 'A friend’s operation',
    daysAgo: 48,
    answer: { text: 'Home again, and walking to the shop.', daysAgo: 6 },
  },
  {
    text: 'The family next door',
    daysAgo: 27,
    answer: { text: 'They found a house in the same parish.', daysAgo: 1 },
  },
];

/** Does nothing once the account has had a prayer. */
export async function seedPrayers(
  client: ApiClient,
  untilMs: number,
): Promise<void> {
  const { data } = await listPrayerChanges({ client });
  if (data.prayers.length + data.deleted_ids.length > 0) {
    return;
  }
  const getTimeMs = (daysAgo: number): number =>
    untilMs - daysAgo * millisecondsInDay;

  for (const [index, { text, daysAgo, answer }] of SAMPLE_PRAYERS.entries()) {
    await upsertPrayer({
      client,
      path: { id: randomUUID() },
      body: {
        text,
        sort_key: index,
        answer: answer
          ? {
              text: answer.text,
              answered_on: formatLocalDate(getTimeMs(answer.daysAgo)),
            }
          : null,
        created_at: formatTimestamp(getTimeMs(daysAgo)),
        field_updated_at: {},
      },
    });
  }
}
