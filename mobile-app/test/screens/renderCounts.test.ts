import { screen } from '@testing-library/react-native';
import * as appTextModule from '@/components/ui/AppText';
import * as cardModule from '@/components/ui/Card';
import {
  advanceIncident,
  advanceTime,
  DISPATCHER,
  insertIncident,
  renderSignedInApp,
  restartApp,
  SECOND_MS,
  server,
} from '../support';

let incidents;
let renderCard;
let renderText;

beforeEach(async () => {
  renderCard = jest.spyOn(cardModule, 'Card');
  renderText = jest.spyOn(appTextModule, 'AppText');
  incidents = Array.from({ length: 200 }, () => {
    jest.setSystemTime(Date.now() + 10);
    return insertIncident();
  }).reverse();
  await renderSignedInApp(DISPATCHER);
  await advanceTime(2 * SECOND_MS);
  renderCard.mockClear();
  renderText.mockClear();
});

describe('Active with 200 open incidents', () => {
  it('re-renders one card for a status event', async () => {
    await advanceIncident(incidents[1], 'accepted');

    expect(screen.getAllByText(/^270107-/).length).toBeGreaterThan(2);
    expect(screen.getByText('Accepted')).toBeVisible();
    expect(renderCard).toHaveBeenCalledTimes(1);
  });

  it('makes no call for a status event', async () => {
    server.calls = [];

    await advanceIncident(incidents[1], 'accepted');

    expect(server.calls.map(({ route }) => route)).toEqual([]);
  });

  it('re-renders only the time texts for a clock tick', async () => {
    await advanceTime(SECOND_MS);

    const renderedTexts = renderText.mock.calls.map(([{ children }]) => children);
    const cardCount = screen.getAllByText(/^270107-/).length;
    expect(renderedTexts).toEqual(Array(cardCount).fill(expect.stringMatching(/^\d+ s elapsed$/)));
  });

  it('appears from the cache before any network response', async () => {
    server.setFault('POST /auth/refresh', 'delay_request');
    server.setFault('GET /incidents', 'delay_request');

    await restartApp();

    expect(screen.getByText(incidents[0].number)).toBeVisible();
  });
});
