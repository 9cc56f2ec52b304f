import { screen } from '@testing-library/react-native';
import type { Feature } from '@/common/feature';
import type { FeedContents } from './fillFeed';
import { renderApp } from './renderApp';

/** The app with a feature's Detail open. The other contents are what else the phone holds. */
export async function openDetail(
  feature: Feature,
  { features = [], ...contents }: FeedContents = {},
) {
  const app = await renderApp(
    { ...contents, features: [feature, ...features] },
    {
      prepare: ({ selection }) =>
        selection.getState().select({ type: 'feature', featureId: feature.id }),
    },
  );
  await screen.findByRole('heading', { name: feature.name });
  return app;
}
