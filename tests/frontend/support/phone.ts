import { onlineManager } from '@tanstack/react-query';
import { afterAll, afterEach, beforeAll, beforeEach, vi } from 'vitest';
import { callQuery, queryClient } from '@/frontend/application/queries';
import { launch } from '@/frontend/application/launch';
import { endSession, startSession } from '@/frontend/application/session';
import { replanReminders } from '@/frontend/notifications/reminders';
import { replaceAdapter } from '@/frontend/services/api';
import { startBackend, type Backend, type Person } from '../../support/backend';
import { device } from './device';
import { inMemoryApi } from './inMemoryApi';

/** Call once at the top of a test file. Each test gets a wiped phone and a working network. */
export function phoneWithBackend() {
  const phone = {
    backend: undefined as unknown as Backend,
    api: undefined as unknown as ReturnType<typeof inMemoryApi>,

    /** Starts this person's session without the sign-in form, with today's check loaded. */
    async signIn(person: Person) {
      startSession({ token: person.token, user: await person.call('me') });
      await queryClient.prefetchQuery(callQuery('today', {}));
    },

    /** A student of a new school with three rules. */
    async signInNewStudent() {
      const school = await phone.backend.newSchool();
      const student = await school.addStudent();
      await phone.signIn(student);
      return { school, student };
    },
  };

  beforeAll(async () => {
    // React Native defines `window`, which PGlite would take for a browser's.
    vi.stubGlobal('window', undefined);
    phone.backend = await startBackend();
    vi.unstubAllGlobals();
  });

  beforeEach(() => {
    device.wipe();
    phone.backend.setTime('2027-03-08');
    phone.api = inMemoryApi(phone.backend.app);
    replaceAdapter(phone.api.adapter);
    onlineManager.setOnline(true);
    launch();
  });

  afterEach(async () => {
    endSession();
    await replanReminders();
  });

  afterAll(() => phone.backend.close());
  return phone;
}
