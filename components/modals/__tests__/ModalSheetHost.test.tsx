import { renderAsync, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import { ModalSheetHost, OverApp } from '../ModalSheetHost';

/** The sheets are no siblings of the map here, so being modal, which TalkBack ignores, hides nothing. */
function appWith(sheets: string[]) {
  return (
    <ModalSheetHost>
      <Text>The map</Text>
      <View>
        {sheets.map((sheet) => (
          <OverApp key={sheet} />
        ))}
      </View>
    </ModalSheetHost>
  );
}

it('hides the app from TalkBack while a sheet is open', async () => {
  await renderAsync(appWith(['Filters']));

  expect(screen.queryByText('The map')).not.toBeOnTheScreen();
});

it('keeps it hidden when one sheet slides away under the next', async () => {
  await renderAsync(appWith(['Filters', 'Layers']));

  await screen.rerenderAsync(appWith(['Layers']));

  expect(screen.queryByText('The map')).not.toBeOnTheScreen();
});

it('gives the app back when the last sheet has gone', async () => {
  await renderAsync(appWith(['Filters']));

  await screen.rerenderAsync(appWith([]));

  expect(screen.getByText('The map')).toBeOnTheScreen();
});
