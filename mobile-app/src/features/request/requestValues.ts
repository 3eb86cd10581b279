import type { Incident } from '@liftline/domain';
import type { RequestValues } from '@/store/draftStore';

/** The values that stay the same from one of a crew's requests to the next. */
export interface CrewValues {
  unitId: string;
  radioChannel: string;
  contactName: string;
  contactPhone: string;
}

export function extractCrewValues({ stakeholder, scene, contact }: Incident): CrewValues {
  return {
    unitId: stakeholder.unitId,
    radioChannel: scene.radioChannel,
    contactName: contact.name,
    contactPhone: contact.phone,
  };
}

export function createRequestValues(agency: string, crew?: CrewValues): RequestValues {
  return {
    type: 'scene',
    mode: 'rotor',
    transportOrgId: '',
    pin: null,
    address: '',
    isAddressTyped: false,
    sendingHospital: null,
    receivingHospital: null,
    stakeholder: { agency, unitId: crew?.unitId ?? '', receivingFacility: '' },
    scene: {
      patientCount: '1',
      ageGroup: 'adult',
      complaint: '',
      weight: { text: '', unit: 'kg' },
      hazards: '',
      lzNotes: '',
      radioChannel: crew?.radioChannel ?? '',
    },
    contact: { name: crew?.contactName ?? '', phone: crew?.contactPhone ?? '' },
    transfer: { acceptingPhysician: '', transferNotes: '' },
    turndown: { isReported: false, category: '', reason: '' },
    previousIncident: null,
  };
}

export function convertIncidentToValues(incident: Incident): RequestValues {
  const {
    type,
    mode,
    transportOrgId,
    lat,
    lng,
    place,
    address,
    sendingHospital,
    receivingHospital,
    stakeholder,
    contact,
  } = incident;
  const { patientCount, weightKg, ...sceneText } = incident.scene;
  const defaults = createRequestValues(stakeholder.agency);
  return {
    ...defaults,
    ...(type === 'scene'
      ? { pin: { lat, lng, place: place ?? undefined }, address, sentPin: { lat, lng } }
      : { sendingHospital, receivingHospital }),
    type,
    mode,
    transportOrgId,
    stakeholder,
    scene: {
      ...sceneText,
      patientCount: String(patientCount),
      weight: { text: String(weightKg ?? ''), unit: 'kg' },
    },
    contact,
    transfer: incident.transfer ?? defaults.transfer,
  };
}

/** Swaps the notes of the previous saved place for those of the next, and keeps what was typed. */
export function replacePlaceNotes(lzNotes: string, previousNotes = '', nextNotes = ''): string {
  return [nextNotes, lzNotes.replace(previousNotes, '').trim()].filter(Boolean).join('\n');
}
