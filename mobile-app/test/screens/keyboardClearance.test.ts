import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { DISPATCHER, openDetailsStep, renderSignedInApp, runAction } from '../support';

const BOTTOM_BAR_HEIGHT = 107;

/** Returns the distance above the keyboard at which the screen keeps the caret. */
function getBottomOffset() {
  return screen
    .UNSAFE_getAllByType(KeyboardAwareScrollView)
    .findLast(({ props }) => 'bottomOffset' in props).props.bottomOffset;
}

// Under the caret are 16 points of the input, a gap of 6, and an error line of 18 times `fontScale`.
it.each([
  { fontScale: 1, heightBelowCaret: 40 },
  { fontScale: 2, heightBelowCaret: 58 },
])(
  'leaves room for the focused field’s error above the bottom bar at font scale $fontScale',
  async ({ fontScale, heightBelowCaret }) => {
    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
    await renderSignedInApp(DISPATCHER);
    await openDetailsStep();

    await runAction(() =>
      fireEvent(screen.getByText('Review'), 'layout', {
        nativeEvent: { layout: { height: BOTTOM_BAR_HEIGHT } },
      }),
    );

    expect(getBottomOffset()).toBeGreaterThanOrEqual(BOTTOM_BAR_HEIGHT + heightBelowCaret);
  },
);
