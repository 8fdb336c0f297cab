import { createHash } from 'node:crypto';

import { createTestStore } from '../../../test/createTestStore';
import { buildRental } from '../../../test/factories';
import { buildContent } from '../../domain/inspections/content';
import { checkRemainingItems } from '../../domain/inspections/edits';
import { listSigners } from '../../domain/inspections/signing';
import { buildUpdateOperation, enqueueOperations, selectOperations } from '../../sync';
import { attachPhoto, editInspection, startInspection } from './draftThunks';
import { selectContentSources, selectInspection, selectInspectionDocument } from './selectors';
import { signInspection } from './signingThunks';

beforeEach(() => jest.useFakeTimers());

async function startEntry() {
  const { lease, tenant, records } = buildRental();
  const { store, adapters } = createTestStore({ records });
  const { dispatch, getState } = store;
  const inspectionId = await dispatch(
    startInspection({ leaseId: lease.id, kind: 'entry', date: '2027-04-03' }),
  );
  const getInspection = () => selectInspection(getState(), inspectionId);
  const getContent = () => buildContent(selectContentSources(getState(), getInspection()));
  const editDraft = (edit) => dispatch(editInspection(inspectionId, edit));
  await editDraft(checkRemainingItems);

  function signAs(signerIndex, content = getContent()) {
    const signer = listSigners(content, [], '')[signerIndex];
    const drawing = { representative: null, pngBase64: 'c2lnbmF0dXJl' };
    return dispatch(signInspection({ inspectionId, content, signer, ...drawing }));
  }

  return { store, adapters, tenant, inspectionId, getInspection, getContent, editDraft, signAs };
}

const appendRemark = (text) => (draft) => ({ ...draft, remarks: draft.remarks + text });

test('an unfinished paper report is resumed', async () => {
  const { lease, records } = buildRental();
  const { store } = createTestStore({ records });
  const options = { leaseId: lease.id, kind: 'entry', format: 'paper', date: '2027-04-01' };
  const firstId = await store.dispatch(startInspection(options));

  expect(await store.dispatch(startInspection(options))).toBe(firstId);
});

describe('editing', () => {
  test('keystrokes that overlap are all applied, in order', async () => {
    const { editDraft, getInspection } = await startEntry();

    await Promise.all([...'Clean'].map((character) => editDraft(appendRemark(character))));

    expect(getInspection().remarks).toBe('Clean');
  });

  test('typing adds no operation to the queue', async () => {
    const { store, editDraft } = await startEntry();

    for (const character of 'Clean') await editDraft(appendRemark(character));

    expect(selectOperations(store.getState())).toHaveLength(1);
  });

  test('an edit is on disk when it resolves', async () => {
    const { adapters, editDraft } = await startEntry();

    await editDraft(appendRemark('Freshly painted'));

    expect([...adapters.storage.valuesByKey.values()].join()).toContain('Freshly painted');
  });

  test('a photo is resized to 1600 pixels at quality 0.7', async () => {
    const { store, adapters, inspectionId } = await startEntry();

    await store.dispatch(
      attachPhoto({ inspectionId, target: { meterKind: 'gas' }, uri: 'a.heic' }),
    );

    expect(adapters.images.resizeToJpeg).toHaveBeenCalledWith('a.heic', {
      maxDimension: 1600,
      quality: 0.7,
    });
  });
});

describe('signing', () => {
  test('the landlord’s signature alone leaves a draft', async () => {
    const { signAs, getInspection } = await startEntry();

    await signAs(0);

    expect(getInspection()).toMatchObject({ status: 'draft', signatures: [{ role: 'landlord' }] });
  });

  test('an edit clears the signatures', async () => {
    const { signAs, editDraft, getInspection } = await startEntry();
    await signAs(0);

    await editDraft(appendRemark('Late remark'));

    expect(getInspection().signatures).toEqual([]);
  });

  test('an edit cancels the uploads of the signatures that it clears', async () => {
    const { store, signAs, editDraft } = await startEntry();
    await signAs(0);

    await editDraft(appendRemark('Late remark'));

    expect(selectOperations(store.getState()).map(({ url }) => url)).toEqual(['/inspections']);
  });

  test('a refused signature leaves no file', async () => {
    const { adapters, signAs, editDraft, getContent } = await startEntry();
    const contentRead = getContent();
    await editDraft(appendRemark('Late remark'));

    await signAs(0, contentRead);

    expect(adapters.files.contentsByPath.size).toBe(0);
  });

  test('the last signature issues the document', async () => {
    const { store, inspectionId, signAs } = await startEntry();
    await signAs(0);

    await signAs(1);

    expect(selectInspectionDocument(store.getState(), inspectionId)).toMatchObject({
      kind: 'inspection',
      number: null,
      snapshot: { signatures: [{ name: 'Claire Moreau' }, { name: 'Léa Fontaine' }] },
    });
  });

  test('the uploads and the draft are queued ahead of the signing', async () => {
    const { store, inspectionId, signAs } = await startEntry();
    await signAs(0);

    await signAs(1);

    expect(selectOperations(store.getState()).map(({ url }) => url)).toEqual([
      '/files',
      '/files',
      '/inspections',
      `/inspections/${inspectionId}/sign`,
    ]);
  });

  test('the hash is that of the text sent', async () => {
    const { store, signAs } = await startEntry();
    await signAs(0);

    await signAs(1);

    const { body } = selectOperations(store.getState()).at(-1);
    expect(createHash('sha256').update(body.content).digest('hex')).toBe(body.contentHash);
  });

  test('a signed report ignores edits', async () => {
    const { signAs, editDraft, getInspection } = await startEntry();
    await signAs(0);
    await signAs(1);

    await editDraft(appendRemark('Late remark'));

    expect(getInspection()).toMatchObject({ status: 'signed', remarks: '' });
  });

  test('a signature of content that has since changed is refused', async () => {
    const { signAs, editDraft, getContent } = await startEntry();
    const contentRead = getContent();
    await editDraft(appendRemark('Late remark'));

    expect(await signAs(0, contentRead)).toBe(false);
  });

  test('renaming a tenant between two signatures requires the first one again', async () => {
    const { store, tenant, signAs, getInspection } = await startEntry();
    await signAs(0);
    await store.dispatch(
      enqueueOperations({
        subject: { collection: 'tenants', id: tenant.id, title: 'Léa' },
        operations: [buildUpdateOperation('tenants', tenant.id, { lastName: 'Martin' })],
      }),
    );

    await signAs(1);

    expect(getInspection()).toMatchObject({ status: 'draft', signatures: [{ role: 'tenant' }] });
  });
});
