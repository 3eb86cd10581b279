import {
  placeImportQuerySchema,
  placeInputSchema,
  placeListQuerySchema,
  placeSearchQuerySchema,
  placeUpdateSchema,
  reverseGeocodeQuerySchema,
} from '@liftline/domain';
import type { Request, Response } from 'express';
import { getUserContext } from '../middleware/requestContext';
import { reverseGeocodePosition } from '../services/addresses/reverseGeocode';
import { importPlaces } from '../services/places/importPlaces';
import {
  changePlace,
  countPlaces,
  createPlace,
  listPlaces,
  removePlace,
} from '../services/places/managePlaces';
import { searchPlaces } from '../services/places/searchPlaces';
import { parseRecordId } from './parseRecordId';

export async function getPlaces(request: Request, response: Response) {
  const listQuery = placeListQuerySchema.parse(request.query);
  response.json(await listPlaces(getUserContext(request), listQuery));
}

export async function getPlaceCounts(request: Request, response: Response) {
  response.json(await countPlaces(getUserContext(request)));
}

export async function postPlace(request: Request, response: Response) {
  const input = placeInputSchema.parse(request.body);
  response.status(201).json(await createPlace(getUserContext(request), input));
}

export async function patchPlace(request: Request, response: Response) {
  const placeId = parseRecordId(request);
  const update = placeUpdateSchema.parse(request.body);
  response.json(await changePlace(getUserContext(request), placeId, update));
}

export async function deletePlace(request: Request, response: Response) {
  await removePlace(getUserContext(request), parseRecordId(request));
  response.status(204).end();
}

export async function postPlaceImport(request: Request, response: Response) {
  const importQuery = placeImportQuerySchema.parse(request.query);
  response.json(await importPlaces(getUserContext(request), importQuery, request.body as Buffer));
}

export async function getPlaceSearch(request: Request, response: Response) {
  const searchQuery = placeSearchQuerySchema.parse(request.query);
  response.json(await searchPlaces(getUserContext(request), searchQuery));
}

export async function getReverseGeocode(request: Request, response: Response) {
  const position = reverseGeocodeQuerySchema.parse(request.query);
  response.json(await reverseGeocodePosition(getUserContext(request), position));
}
