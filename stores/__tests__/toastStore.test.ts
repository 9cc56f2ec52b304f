import { FakeClock } from '@/test/fakes/fakeClock';
import { createToastStore } from '../toastStore';

it('takes a toast away by itself', () => {
  const clock = new FakeClock();
  const toasts = createToastStore({ clock });

  toasts.getState().show('Saved');
  clock.advance(4000);

  expect(toasts.getState().toast).toBeNull();
});

it('gives a toast its full time when it replaces another', () => {
  const clock = new FakeClock();
  const toasts = createToastStore({ clock });
  toasts.getState().show('First');
  clock.advance(3000);

  toasts.getState().show('Second');
  clock.advance(3000);

  expect(toasts.getState().toast.message).toBe('Second');
});
