import { fireEvent, screen } from 'expo-router/testing-library';
import { BUILT_IN_PLANS } from '../../src/domain/bullpen';
import { BullpenBuilder } from '../builders/BullpenBuilder';
import { buildDatabase, buildPitcher } from '../builders/records';
import { renderApp } from './renderApp';

test('a planned bullpen records a pitch with one tap and ends in its summary', async () => {
    const { database, sessionId } = new BullpenBuilder({ plan: BUILT_IN_PLANS[0] }).recordPitches(4, { zone: 8 });
    await renderApp(`/bullpen/${sessionId}/live`, database);
    await fireEvent.press(screen.getByTestId('zone-5'));
    expect(screen.getByTestId('pitch-count-chip')).toHaveTextContent('5/30');
    expect(screen.getByTestId('bullpen-call')).toHaveTextContent('Fastball low-away');

    await fireEvent.press(screen.getByTestId('end-bullpen-button'));
    await fireEvent.press(await screen.findByTestId('confirm-button'));
    expect(await screen.findByTestId('figure-Command')).toHaveTextContent(/80%/);
});

test('an outing without a chart makes a pitcher unavailable on the board', async () => {
    await renderApp('/availability', buildDatabase({ pitchers: [buildPitcher()] }));
    await fireEvent.press(screen.getByTestId('add-outing-button'));
    await fireEvent.changeText(await screen.findByTestId('pitch-count-input'), '40');
    await fireEvent.press(screen.getByTestId('save-button'));
    expect(await screen.findByText('40 pitches on Thursday, back Sunday')).toBeOnTheScreen();
});

test('the default rest rules can be edited', async () => {
    await renderApp('/rest-rules');
    await fireEvent.press(screen.getByLabelText('Edit Default rules'));
    await fireEvent.changeText(await screen.findByTestId('min-pitches-1'), '26');
    await fireEvent.press(screen.getByTestId('save-button'));
    expect(await screen.findByText('1–25')).toBeOnTheScreen();
});
