import {
  aircraftInputSchema,
  aircraftUpdateSchema,
  pageQuerySchema,
  positionReportSchema,
} from '@liftline/domain';
import type { Request, Response } from 'express';
import { getServiceContext, getUserContext } from '../middleware/requestContext';
import { listAircraft } from '../services/aircraft/listAircraft';
import {
  addAircraft,
  editAircraft,
  issueTrackerKey,
  removeAircraft,
} from '../services/aircraft/manageFleet';
import { recordPosition, recordSpecialistPosition } from '../services/aircraft/reportPosition';
import { parseRecordId } from './parseRecordId';

export async function getAircraft(request: Request, response: Response) {
  response.json(await listAircraft(getUserContext(request), pageQuerySchema.parse(request.query)));
}

export async function postAircraft(request: Request, response: Response) {
  const input = aircraftInputSchema.parse(request.body);
  response.status(201).json(await addAircraft(getUserContext(request), input));
}

export async function patchAircraft(request: Request, response: Response) {
  const update = aircraftUpdateSchema.parse(request.body);
  response.json(await editAircraft(getUserContext(request), parseRecordId(request), update));
}

export async function deleteAircraft(request: Request, response: Response) {
  await removeAircraft(getUserContext(request), parseRecordId(request));
  response.status(204).end();
}

export async function postTrackerKey(request: Request, response: Response) {
  response.status(201).json(await issueTrackerKey(getUserContext(request), parseRecordId(request)));
}

export async function postTrackerPosition(request: Request, response: Response) {
  const report = positionReportSchema.parse(request.body);
  await recordPosition(getServiceContext(request), parseRecordId(request), report);
  response.status(204).end();
}

export async function postSpecialistPosition(request: Request, response: Response) {
  const report = positionReportSchema.parse(request.body);
  await recordSpecialistPosition(getUserContext(request), parseRecordId(request), report);
  response.status(204).end();
}
