import { createTestStore } from '../../../test/createTestStore';
import { buildLandlord } from '../../../test/factories';
import { selectOperations } from '../../sync';
import { saveProfile } from './profileThunks';

const SIGNATURE_URL = '/files/00000000-0000-4000-8000-00000000000a.png';

const getRoutes = (store) =>
  selectOperations(store.getState()).map(({ method, url }) => `${method} ${url}`);

test('a new signature is uploaded before the profile refers to it', async () => {
  const { store } = createTestStore();

  await store.dispatch(saveProfile({ signatureUrl: SIGNATURE_URL }));

  expect(getRoutes(store)).toEqual(['POST /files', 'PATCH /landlord']);
});

test('removing the signature uploads nothing', async () => {
  const { store } = createTestStore({
    records: { landlords: [buildLandlord({ signatureUrl: SIGNATURE_URL })] },
  });

  await store.dispatch(saveProfile({ signatureUrl: null }));

  expect(getRoutes(store)).toEqual(['PATCH /landlord']);
});
