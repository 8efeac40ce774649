import { expect, test, vi } from 'vitest';
import { submitChange } from '../../src/data/services/changes';
import { newOrg, signInAs } from './support/stack';

// Reproduces the SDK's behaviour after a lost acknowledgement: it sends the committed write again.
vi.mock('firebase/firestore', async (importOriginal) => {
  const firestore = await importOriginal();
  async function setDocTwice(ref, data) {
    await firestore.setDoc(ref, data);
    await firestore.setDoc(ref, data);
  }
  return { ...firestore, setDoc: setDocTwice };
});

test('a change whose write is resent after its commit is reported as applied', async () => {
  const org = await newOrg();
  const fixture = await org.ship();
  const operator = await signInAs(org.operator);
  await expect(submitChange(operator, fixture.action('close_trip'))).resolves.toEqual(expect.any(String));
});
