import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { newAccount, press, pushWith, renderApp, type } from '../../../test/renderApp';

// A link's scheme comes from the app's manifest, which only a built app has.
jest.mock('expo-linking', () => ({
  ...jest.requireActual<object>('expo-linking'),
  createURL: (path: string) => `ayahgrove://${path}`,
}));

async function circle() {
  const amina = await newAccount();
  const bilal = await newAccount({ displayName: 'Bilal' }, amina.backend);
  const { inviteCode: code } = await amina.call('createGroup', { body: { name: 'Family Circle' } });
  return { amina, bilal, code };
}

async function createGroup(name: string): Promise<void> {
  await press('Groups', 'tab');
  await press('Create group');
  await type('Group name', name);
  await press('Create group');
  await screen.findByRole('button', { name: 'Share invite' });
}

test('a new group opens the share sheet once, then asks to notify', async () => {
  const amina = await newAccount();
  const open = jest.fn(async (_message: string) => {});
  const push = pushWith('undetermined');
  const ask = jest.spyOn(push, 'askPermission');
  await renderApp({ as: amina, share: { open }, push });
  await createGroup('Family Circle');
  await press('Group options');
  await press('Close');

  const groupId = (await amina.call('listGroups', {})).groups[0]!.id;
  const { inviteCode } = await amina.call('getGroup', { params: { groupId } });
  expect(open.mock.calls).toEqual([
    [expect.stringMatching(`ayahgrove://join/${inviteCode}\\s+.*code ${inviteCode}`)],
  ]);
  expect(ask).toHaveBeenCalledTimes(1);
});

test.each(['{{code}} {{link}}', '$t(common.back)', 'Come join/learning'])(
  'the invite to a group named %s can be pasted as it is',
  async name => {
    const amina = await newAccount();
    let code = '';
    await renderApp({ as: amina, share: { open: async message => void (code = message) } });
    await createGroup(name);
    expect(code).toContain(name);
    expect(await amina.call('previewInvite', { body: { code } })).toMatchObject({ name });
  },
);

test('a share sheet that does not open is reported', async () => {
  await renderApp({ as: await newAccount(), share: { open: () => Promise.reject(new Error()) } });
  await createGroup('Family Circle');
  expect(await screen.findByText(/Sharing did not open/)).toBeTruthy();
});

test('joining shows a preview, then a board whose bell turns to a tick', async () => {
  const { amina, bilal, code } = await circle();
  await renderApp({ as: bilal });
  await press('Groups', 'tab');
  await press('Join with code');
  await type('Invite code', 'ZZZZ2222');
  await press('Find group');
  await screen.findByText('Code not found');
  await type('Invite code', code.toLowerCase());
  await press('Find group');
  await screen.findByText('1 member');
  await press('Join group');

  await press('Nudge Amina');
  await press('Nudged Amina today');
  await screen.findByText(/one nudge a day/);
  expect((await amina.call('listMessages', {})).messages).toHaveLength(1);
});
