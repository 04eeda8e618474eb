import { screen } from '@testing-library/react-native';

import { pressControl } from '../../../../test/pressControl';
import { renderScreen } from '../../../../test/renderApp';

function renderShareScreen() {
  return renderScreen('ShareBuild', {
    params: { modelId: 'tiger' },
    edits: [
      {
        type: 'createModels',
        models: [
          {
            id: 'tiger',
            name: 'Tiger',
            status: 'finished',
            startDate: '2026-03-01',
            finishDate: '2026-04-10',
          },
        ],
      },
    ],
  });
}

it('counts the first and the last day of a build', async () => {
  await renderShareScreen();

  expect(screen.getByText('Finished in 41 days')).toBeOnTheScreen();
});

it('hands the captured card to the share sheet', async () => {
  const { adapters } = await renderShareScreen();

  await pressControl('Share');

  expect(adapters.sharing.shareImage).toHaveBeenCalledWith({
    uri: 'file:///capture.png',
    fileName: 'Tiger.png',
  });
});

it('reports a failed capture', async () => {
  const { adapters } = await renderShareScreen();
  adapters.viewCapture.captureView.mockRejectedValue(new Error('Out of memory'));

  await pressControl('Share');

  expect(await screen.findByText('Couldn’t share this build. Try again.')).toBeOnTheScreen();
});
