import { startPhone } from '../../test/startPhone';
import {
  buildUploadOperation,
  describeFile,
  enqueueOperations,
  saveImageFile,
  selectOperations,
} from '.';

const subject = { collection: 'inspections', id: 'draft', title: 'Studio' };

test('a released file and its upload stay while an unsent request refers to it', async () => {
  const phone = await startPhone();
  const url = await phone.dispatch(saveImageFile('a.jpg'));
  const save = { method: 'PATCH', url: '/inspections/draft', body: { photoUrls: [url] } };
  await phone.dispatch(
    enqueueOperations({ subject, operations: [buildUploadOperation(url), save] }),
  );

  await phone.dispatch(enqueueOperations({ subject, operations: [], releasedFileUrls: [url] }));

  expect(phone.select(selectOperations)).toHaveLength(2);
  expect(await phone.adapters.files.exists(phone.select(describeFile, url).path)).toBe(true);
});
