import { describe, expect, it } from 'vitest';
import { incidentRequestSchema } from '../src';

const ID = '7b0e4f6e-3f0c-4d55-9a55-0d6f1f0b8a11';

const SCENE_REQUEST = {
  clientId: ID,
  transportOrgId: ID,
  type: 'scene',
  mode: 'rotor',
  lat: 39.2247,
  lng: -106.002,
  scene: { patientCount: 1, ageGroup: 'adult', complaint: 'Trauma' },
  contact: { phone: '303 555 0142' },
};

function listInvalidFields(overrides) {
  const result = incidentRequestSchema.safeParse({ ...SCENE_REQUEST, ...overrides });
  return result.error?.issues.map((issue) => issue.path.join('.')) ?? [];
}

describe('scene section', () => {
  it.each([
    ['patientCount', 1],
    ['patientCount', 10],
    ['complaint', 'x'],
    ['complaint', 'x'.repeat(200)],
    ['complaint', '🚁'.repeat(200)],
    ['weightKg', 1],
    ['weightKg', 300],
    ['weightKg', undefined],
  ])('accepts boundary case %# of %s', (field, value) => {
    expect(listInvalidFields({ scene: { ...SCENE_REQUEST.scene, [field]: value } })).toEqual([]);
  });

  it.each([
    ['patientCount', 0],
    ['patientCount', 11],
    ['patientCount', 1.5],
    ['complaint', '   '],
    ['complaint', 'x'.repeat(201)],
    ['complaint', 'a\0b'],
    ['complaint', 'a\uD83Db'],
    ['weightKg', 0],
    ['weightKg', 301],
  ])('rejects boundary case %# of %s', (field, value) => {
    const invalidFields = listInvalidFields({ scene: { ...SCENE_REQUEST.scene, [field]: value } });

    expect(invalidFields).toEqual([`scene.${field}`]);
  });
});

describe('callback phone', () => {
  it.each(['5550142', '123456789012345', '+1 303 555 0142'])('accepts %s', (phone) => {
    expect(listInvalidFields({ contact: { phone } })).toEqual([]);
  });

  it.each(['555014', '1234567890123456', 'call 3035550142'])('rejects %s', (phone) => {
    expect(listInvalidFields({ contact: { phone } })).toEqual(['contact.phone']);
  });
});

describe('location', () => {
  it('requires coordinates for a scene call', () => {
    expect(listInvalidFields({ lat: undefined, lng: undefined })).toEqual(['lat', 'lng']);
  });

  it('rejects coordinates out of range', () => {
    expect(listInvalidFields({ lat: 90.1, lng: -180.1 })).toEqual(['lat', 'lng']);
  });

  it('requires both hospitals for a transfer', () => {
    expect(listInvalidFields({ type: 'interfacility' })).toEqual([
      'sendingHospitalId',
      'receivingHospitalId',
    ]);
  });

  it('accepts a transfer from a saved hospital to an unlisted one', () => {
    const invalidFields = listInvalidFields({
      type: 'interfacility',
      sendingHospitalId: ID,
      receivingHospital: { name: 'Valley General', lat: 39.5, lng: -106.1 },
    });

    expect(invalidFields).toEqual([]);
  });
});
