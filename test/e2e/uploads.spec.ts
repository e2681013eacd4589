import { expect, getTownPosition, test } from './support';
import { signInThroughApi } from './support/accounts';

const SITE_NAME = 'Geschäftsstelle Wil';

test('a club site that an admin uploads from Excel shows in the app', async ({ app, request }) => {
  const position = getTownPosition('Wil');
  const coordinates = `${position.lat};${position.lng}`.replaceAll('.', ',');
  const lines = [
    '\uFEFFClub sites;;;;;',
    'ID;Kind;Name;Lat;Lng;Opening hours',
    `wil;Branch;${SITE_NAME};${coordinates};24/7`,
  ];
  const file = { name: 'sites.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n')) };
  const headers = await signInThroughApi(request, 'admin@example.com');

  const response = await request.post('/admin/uploads/club-sites', {
    headers,
    multipart: { file },
  });
  expect(response.status()).toBe(202);
  const { id } = await response.json();
  await expect
    .poll(async () => (await request.get(`/admin/jobs/${id}`, { headers })).json(), {
      timeout: 30_000,
    })
    .toMatchObject({ status: 'SUCCEEDED', result: { importedCounts: { 'club sites': 1 } } });

  await app.open('/nearby', { position });
  await app.page.getByRole('radio', { name: 'Club' }).click();
  await expect(app.page.getByTestId('place-row').first()).toContainText(SITE_NAME);
});
