import { expect, test } from '../support/fixtures';
import { button } from '../support/locators';
import { pickPhoto } from '../support/pickPhoto';

test('saving a photo keeps the name that another device gave meanwhile', async ({
  kith,
}) => {
  const ana = await kith.person('Ana');
  const page = await kith.open(ana, 'settings/profile');
  await pickPhoto(page, 'Profile photo');
  await ana.call('updateMe', { body: { displayName: 'Anita' } });
  await button(page, 'Save').click();
  await expect(page.getByLabel('Your name')).toBeHidden();
  expect(await ana.call('getMe')).toMatchObject({
    displayName: 'Anita',
    avatarUrl: expect.any(String),
  });
});
