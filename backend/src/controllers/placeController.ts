import { placeSearchQuerySchema } from '@liftline/domain';
import type { Request, Response } from 'express';
import { getUserContext } from '../middleware/requestContext';
import { searchPlaces } from '../services/places/searchPlaces';

export async function getPlaceSearch(request: Request, response: Response) {
  const searchQuery = placeSearchQuerySchema.parse(request.query);
  response.json(await searchPlaces(getUserContext(request), searchQuery));
}
