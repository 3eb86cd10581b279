import { screen } from '@testing-library/react-native';
import {
  AGENCY,
  cancelIncident,
  createTestIncident,
  DISPATCHER,
  fillRequiredDetails,
  getMapProps,
  HOUR_MS,
  MEDIC,
  MINUTE_MS,
  openDetailsStep,
  openLocationStep,
  renderSignedInApp,
  reviewAndSend,
  RURAL_HOSPITAL,
  server,
  shiftClock,
  tapControl,
  TRAUMA_CENTER,
  typeText,
} from '../support';

const EARLIER_REQUEST = {
  stakeholder: { agency: AGENCY.name, unitId: 'Medic 7', receivingFacility: 'Metro General' },
  scene: {
    patientCount: 2,
    ageGroup: 'pediatric',
    complaint: 'Burns',
    weightKg: 30,
    hazards: 'Wires',
    lzNotes: 'Gravel',
    radioChannel: 'VFIRE21',
  },
  contact: { name: 'Captain Ruiz', phone: '7195550177' },
} as const;

function getSentIncident() {
  return server.database.incidents[0];
}

describe('values from an earlier request', () => {
  it('prefill the crew’s fields for EMS within 12 hours, and no patient data or hazards', async () => {
    await createTestIncident(MEDIC, EARLIER_REQUEST);
    await shiftClock(12 * HOUR_MS - MINUTE_MS);
    await renderSignedInApp(MEDIC);
    await openDetailsStep();
    await tapControl('Trauma');

    await reviewAndSend();

    expect(getSentIncident()).toMatchObject({
      stakeholder: { agency: AGENCY.name, unitId: 'Medic 7', receivingFacility: '' },
      scene: {
        patientCount: 1,
        ageGroup: 'adult',
        complaint: 'Trauma',
        weightKg: null,
        hazards: '',
        lzNotes: '',
        radioChannel: 'VFIRE21',
      },
      contact: EARLIER_REQUEST.contact,
    });
  });

  it('prefill from a request that was sent and closed while the app was open', async () => {
    await renderSignedInApp(MEDIC);
    await cancelIncident(await createTestIncident(MEDIC, EARLIER_REQUEST));

    await openDetailsStep();

    expect(screen.getByLabelText('Callback phone')).toHaveDisplayValue('(719) 555-0177');
  });

  it('never include the location', async () => {
    await createTestIncident(MEDIC, EARLIER_REQUEST);
    await renderSignedInApp(MEDIC);

    await openLocationStep();

    expect(getMapProps().markers).toEqual([]);
  });

  it('prefill nothing after 12 hours, though the app stayed open', async () => {
    await createTestIncident(MEDIC, EARLIER_REQUEST);
    await renderSignedInApp(MEDIC);
    await shiftClock(12 * HOUR_MS + MINUTE_MS);

    await openDetailsStep();

    expect(screen.getByLabelText('Callback phone')).toHaveDisplayValue('');
  });

  it('prefill nothing when a teammate sent it', async () => {
    await createTestIncident(DISPATCHER, EARLIER_REQUEST);
    await renderSignedInApp(MEDIC);

    await openDetailsStep();

    expect(screen.getByLabelText('Callback phone')).toHaveDisplayValue('');
  });

  it('fill a dispatcher’s field only when its suggestion is tapped', async () => {
    await createTestIncident(DISPATCHER, EARLIER_REQUEST);
    await renderSignedInApp(DISPATCHER);
    await openDetailsStep();

    await tapControl('(719) 555-0177');

    expect(screen.getByLabelText('Callback phone')).toHaveDisplayValue('(719) 555-0177');
    expect(screen.getByLabelText('On-scene contact name')).toHaveDisplayValue('');
  });
});

describe('the Details step', () => {
  beforeEach(async () => {
    await renderSignedInApp(DISPATCHER);
    await openDetailsStep();
    await fillRequiredDetails();
  });

  it('shows the field error and disables Review for patient count 0', async () => {
    await tapControl('Decrease Patient count');

    expect(screen.getByText('Enter 1 to 10 patients')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Review' })).toBeDisabled();
  });

  it('enables Review again once the error is fixed', async () => {
    await typeText('Chief complaint', '  ');
    await tapControl('Review');

    await tapControl('Stroke');

    expect(screen.getByRole('button', { name: 'Review' })).toBeEnabled();
  });

  it.each([
    ['+1 303 555 0142', '+13035550142'],
    ['\u202a+44 20 7946 0958\u202c', '+442079460958'],
    ['5550142', '5550142'],
    ['123456789012345', '123456789012345'],
  ])('sends every digit of the callback number %s', async (pastedText, expectedNumber) => {
    await typeText('Callback phone', pastedText);

    await reviewAndSend();

    expect(getSentIncident().contact.phone.replace(/[^\d+]/g, '')).toBe(expectedNumber);
  });

  it.each(['555014', '1234567890123456'])('rejects the callback number %s', async (pastedText) => {
    await typeText('Callback phone', pastedText);

    await tapControl('Review');

    expect(screen.getByText('Enter a callback number with 7 to 15 digits')).toBeVisible();
  });

  it('shows a weight in kilograms as pounds', async () => {
    await typeText('Weight estimate', '80');

    expect(screen.getByText(/176 lb/)).toBeVisible();
  });

  it('sends a weight in pounds as kilograms', async () => {
    await tapControl('lb');
    await typeText('Weight estimate', '400');

    await reviewAndSend();

    expect(getSentIncident().scene.weightKg).toBe(181);
  });

  it.each(['301', '7.5.1'])('rejects the weight %s kg', async (weightText) => {
    await typeText('Weight estimate', weightText);

    await tapControl('Review');

    expect(screen.getByText(/Enter a weight from 1 to 300 kg/)).toBeVisible();
  });

  it('asks for a neonate’s exact weight', async () => {
    await tapControl('Neonate');

    expect(screen.getByText(/exact weight/)).toBeVisible();
  });

  it('adds a chip’s keyword to the typed text', async () => {
    await tapControl('Trauma');

    expect(screen.getByLabelText('Chief complaint')).toHaveDisplayValue('Rollover, Trauma');
  });

  it('removes only the keyword of a selected chip', async () => {
    await typeText('Hazards', 'Wires, wires down 1,000 ft east');

    await tapControl('Wires');

    expect(screen.getByLabelText('Hazards')).toHaveDisplayValue('wires down 1,000 ft east');
  });

  it('leads to "Not reported" for empty hazards', async () => {
    await tapControl('Review');

    expect(screen.getByText(/Not reported/)).toBeVisible();
  });

  it('leads to a note that one request sends one aircraft for two patients', async () => {
    await tapControl('Increase Patient count');

    await tapControl('Review');

    expect(screen.getByText(/One request sends one aircraft/)).toBeVisible();
  });
});

describe('an interfacility transfer', () => {
  async function chooseHospitals(sendingHospital, receivingHospital) {
    await renderSignedInApp(DISPATCHER);
    await tapControl('New Request');
    await tapControl('Interfacility transfer');
    await tapControl('Next');
    await tapControl('Choose sending hospital');
    await tapControl(sendingHospital.name);
    await tapControl('Choose receiving hospital');
    await tapControl(receivingHospital.name);
  }

  it('is not offered to EMS', async () => {
    await renderSignedInApp(MEDIC);

    await tapControl('New Request');

    expect(screen.queryByText('Interfacility transfer')).toBeNull();
  });

  it('is sent with both hospitals', async () => {
    await chooseHospitals(RURAL_HOSPITAL, TRAUMA_CENTER);
    await tapControl('Next');
    await fillRequiredDetails();

    await reviewAndSend();

    expect(getSentIncident()).toMatchObject({
      sendingHospitalId: RURAL_HOSPITAL.id,
      receivingHospitalId: TRAUMA_CENTER.id,
    });
  });

  it('needs two different hospitals', async () => {
    await chooseHospitals(RURAL_HOSPITAL, RURAL_HOSPITAL);

    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
  });
});
