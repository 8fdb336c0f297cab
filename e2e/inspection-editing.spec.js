const { expect } = require('./support');
const { createNumberedDraft, test } = require('./support/InspectionFlow');

test.describe.configure({ timeout: 90_000 });

const ONE_ROOM = { property: { type: 'room' } };

async function getStoredRooms(landlord) {
  const [inspection] = await landlord.getRecords('inspections');
  return inspection?.rooms ?? [];
}

test('rooms can be duplicated, renamed, reordered and removed', async ({
  page,
  landlord,
  flow,
}) => {
  await flow.start(await flow.openRental(landlord, ONE_ROOM));
  const chooseRoomAction = async (roomName, label) => {
    await flow.press(`More actions: ${roomName}`);
    await flow.chooseAction(label);
  };

  await chooseRoomAction('Bedroom', 'Duplicate');
  await chooseRoomAction('Bedroom 2', 'Duplicate');
  await chooseRoomAction('Bedroom 3', 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill(' Attic ');
  await flow.press('Save');
  await chooseRoomAction('Attic', 'Move up');
  await chooseRoomAction('Bedroom', 'Remove');
  await flow.press('Remove');

  await expect
    .poll(() => getStoredRooms(landlord))
    .toMatchObject([{ name: 'Attic' }, { name: 'Bedroom 2' }]);
});

test('a new item is scrolled into view', async ({ page, landlord, flow }) => {
  await flow.start(await flow.openRental(landlord, ONE_ROOM));
  await flow.getRow('Bedroom').click();

  await flow.press('Add an item');
  await page.getByRole('textbox', { name: 'Name' }).fill('Fireplace');
  await flow.press('Save');

  await expect(flow.getCondition('Fireplace', 'Good')).toBeInViewport();
});

test('a blocker scrolls to the first unchecked item', async ({ landlord, flow }) => {
  await flow.start(await flow.openRental(landlord, ONE_ROOM));
  await flow.getRow('Bedroom').click();
  const checkedNames = [
    'Walls',
    'Floor',
    'Ceiling',
    'Windows and shutters',
    'Door',
    'Sockets and switches',
  ];
  for (const name of checkedNames) await flow.getCondition(name, 'Good').click();
  await flow.press('Review and sign');

  await flow.getRow('1 item to check').click();

  await expect(flow.getCondition('Heating', 'Good')).toBeInViewport();
});

test.describe('a room of 99 items', () => {
  test.beforeEach(async ({ app, landlord }) => {
    const inspection = await createNumberedDraft(landlord, {
      roomCount: 1,
      itemCount: 99,
      getItemFields: (itemIndex) => ({ checked: itemIndex !== 79 }),
    });
    await app.open(landlord);
    await app.navigate('InspectionEditor', { inspectionId: inspection.id });
  });

  async function addLastItem(page, flow) {
    await flow.press('Add an item');
    await page.getByRole('textbox', { name: 'Name' }).fill('Fireplace');
    await flow.press('Save');
  }

  test('scrolls to the unchecked item of a blocker', async ({ flow }) => {
    await flow.getRow('Room 1').click();
    await flow.press('Review and sign');

    await flow.getRow('1 item to check').click();

    await expect(flow.getCondition('Item 80', 'Good')).toBeInViewport();
  });

  test('scrolls to a new item', async ({ page, flow }) => {
    await flow.getRow('Room 1').click();

    await addLastItem(page, flow);

    await expect(flow.getCondition('Fireplace', 'Good')).toBeInViewport();
  });

  test('shows a typed comment on no other item after scrolling', async ({ page, flow }) => {
    await flow.getRow('Room 1').click();
    await flow.addComment('Item 1', 'Light marks');

    await addLastItem(page, flow);

    await expect(flow.getCondition('Fireplace', 'Good')).toBeInViewport();
    await expect(page.getByRole('textbox', { name: /^Comment: (?!Item 1$)/ })).toHaveCount(0);
  });
});

test('the missing new address leads to its field', async ({ page, landlord, flow }) => {
  const lease = await flow.openRental(landlord);
  await flow.start(lease);
  await flow.openSignatures();
  await flow.signAsLandlordAndTenant();
  await flow.start(lease);
  await flow.openSummary();

  await flow.getRow('The tenant’s new address is missing').click();

  await expect(page.getByRole('textbox', { name: 'Tenant’s new address' })).toBeInViewport();
});

test('the viewer deletes the photo that it shows', async ({ landlord, flow }) => {
  await flow.start(await flow.openRental(landlord, ONE_ROOM));
  await flow.getRow('Bedroom').click();
  await flow.addPhotos('Walls', 2);
  const getPhotoUrls = async () => (await getStoredRooms(landlord))[0]?.items[0].photoUrls ?? [];
  await expect.poll(getPhotoUrls).toHaveLength(2);
  const [firstUrl] = await getPhotoUrls();

  await flow.press('Walls, photo 1');
  await flow.press('Next photo');
  await flow.press('Delete the photo');
  await flow.press('Delete');

  await expect.poll(getPhotoUrls).toEqual([firstUrl]);
});

test('typing a comment makes one request', async ({ page, app, landlord, flow }) => {
  await flow.start(await flow.openRental(landlord, ONE_ROOM));
  await app.synchronize();
  const savedRemarks = [];
  page.on('request', (request) => {
    if (request.method() === 'PATCH') savedRemarks.push(request.postDataJSON().remarks);
  });

  await page.getByRole('textbox', { name: 'General remarks' }).pressSequentially('Very clean');

  await expect.poll(() => savedRemarks).toEqual(['Very clean']);
});

test('a deleted draft is removed from the server', async ({ app, landlord, flow }) => {
  await flow.start(await flow.openRental(landlord));
  await app.synchronize();

  await flow.press('More actions');
  await flow.chooseAction('Delete the draft');
  await flow.press('Delete');

  await expect.poll(() => landlord.getRecords('inspections')).toEqual([]);
});

test('edits from two phones are both kept', async ({ page, app, landlord, flow }) => {
  await flow.start(await flow.openRental(landlord));
  await flow.editOnBothPhones(landlord);

  await app.goOnline();

  const remarks = page.getByRole('textbox', { name: 'General remarks' });
  await expect(flow.getText('This is a second draft')).toBeVisible();
  await expect(remarks).toHaveValue('From this phone');
  await flow.press('Open the other version');
  await expect(remarks).toHaveValue('From the other phone');
});

test('deleting a draft keeps the edit of another phone', async ({ app, landlord, flow }) => {
  await flow.start(await flow.openRental(landlord));
  await flow.editOnBothPhones(landlord);
  await flow.press('More actions');
  await flow.chooseAction('Delete the draft');
  await flow.press('Delete');

  await app.goOnline();

  await expect(flow.getText(/the draft wasn’t deleted/)).toBeVisible();
  expect(await landlord.getRecords('inspections')).toMatchObject([
    { remarks: 'From the other phone' },
  ]);
});

test('a report signed offline stays signed after a conflict', async ({ app, landlord, flow }) => {
  await flow.start(await flow.openRental(landlord));
  await flow.editOnBothPhones(landlord);
  await flow.openSignatures();
  await flow.signAsLandlordAndTenant();

  await app.goOnline();

  await expect(flow.getText(/E-2027-0001/)).toBeVisible();
  const inspections = await landlord.getRecords('inspections');
  expect(inspections.map(({ status, remarks }) => [status, remarks]).sort()).toEqual([
    ['draft', 'From the other phone'],
    ['signed', 'From this phone'],
  ]);
});
