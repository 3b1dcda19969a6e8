import { expect, test, type Page } from '@playwright/test';
import { addDays } from 'date-fns/addDays';
import { encodeCircle } from '../../dev/seed/sampleGroup';
import { BELFAST } from '../../dev/streets/cities';
import * as sdk from '../../src/api/generated';
import { formatLocalDate } from '../../src/utils/format';
import { pressButton } from './controls';
import { createAccount, type TestAccount } from './testAccount';
import { getTestEnvironment } from './testEnvironment';
import type { TestPhone } from './TestPhone';

export const GROUP_NAME = 'Lent in Ormeau';

export function skipOnMockServer(): void {
  test.skip(
    process.env.TURAS_SERVER === 'mock',
    'The in-memory server has one fixed group.',
  );
}

/** Returns `yyyy-MM-dd`, relative to the phone's date. */
export function getDateAfterDays(dayCount: number): string {
  return formatLocalDate(addDays(getTestEnvironment().clockStartMs, dayCount));
}

/** A group on the server, around the start of the test walks. */
export class TestGroup {
  static async create(overrides: Partial<sdk.GroupCreation> = {}) {
    const organiser = await createAccount();
    const { data } = await sdk.createGroup({
      client: organiser.api,
      body: {
        name: GROUP_NAME,
        boundary_polyline: encodeCircle(BELFAST, 900),
        starts_on: getDateAfterDays(-10),
        ...overrides,
      },
    });
    return new TestGroup(organiser, data.id, data.join_code);
  }

  private constructor(
    readonly organiser: TestAccount,
    readonly id: string,
    readonly joinCode: string,
  ) {}

  /** For a call of the generated SDK, as the organiser. */
  get requestOptions() {
    return { client: this.organiser.api, path: { id: this.id } };
  }

  async addMember(account?: TestAccount): Promise<TestAccount> {
    const member = account ?? (await createAccount());
    await sdk.joinGroup({
      client: member.api,
      body: { join_code: this.joinCode },
    });
    return member;
  }

  async fetchGroup(): Promise<sdk.Group> {
    return (await sdk.getGroup(this.requestOptions)).data;
  }

  async fetchCompletedLengthM(): Promise<number> {
    return (await this.fetchGroup()).completed_length_m;
  }

  async fetchStreets(): Promise<sdk.GroupStreet[]> {
    return (await sdk.listGroupStreets(this.requestOptions)).data.streets;
  }
}

export async function openGroupList(phone: TestPhone): Promise<void> {
  await phone.openTab('Community');
  await phone.page.getByRole('tab', { name: 'Groups' }).click();
}

/** Signs in, and opens the group from its row on the Walk tab. */
export async function openGroupAs(
  phone: TestPhone,
  account: TestAccount,
): Promise<void> {
  await phone.openAsAccount(account);
  await pressButton(phone.page, new RegExp(`^${GROUP_NAME}`));
}

export async function openInvitationLink(
  { page }: TestPhone,
  joinCode: string,
): Promise<void> {
  await page.evaluate(
    url => window.preview.phone.links.emitLink(url),
    `turas://join/${joinCode}`,
  );
}

export async function submitJoinCode(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Group code' }).fill(text);
  await pressButton(page, 'Continue');
}

/** Opens the first pending street from the group's screen, and returns its name. */
export async function openFirstStreet(page: Page): Promise<string> {
  await pressButton(page, 'Find a street to pray');
  await page
    .getByRole('button', { name: /, \d+ m\b/ })
    .first()
    .click();
  await expect(page.getByRole('img', { name: 'Map of' })).toBeVisible();
  return page.getByRole('heading').innerText();
}
