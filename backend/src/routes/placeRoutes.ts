import { Router } from 'express';
import {
  deletePlace,
  getPlaceCounts,
  getPlaces,
  getPlaceSearch,
  getReverseGeocode,
  patchPlace,
  postPlace,
  postPlaceImport,
} from '../controllers/placeController';
import { authenticateRequest } from '../middleware/authenticateRequest';
import { authorizeAction } from '../middleware/authorizeAction';
import { readCsvBody } from '../middleware/readCsvBody';

const managementGuards = [authenticateRequest, authorizeAction('managePlaces')];

export const placeRouter = Router()
  .get('/places/search', authenticateRequest, getPlaceSearch)
  .get('/geocode/reverse', authenticateRequest, getReverseGeocode)
  .get('/places', managementGuards, getPlaces)
  .get('/places/counts', managementGuards, getPlaceCounts)
  .post('/places', managementGuards, postPlace)
  .post('/places/import', managementGuards, readCsvBody, postPlaceImport)
  .patch('/places/:id', managementGuards, patchPlace)
  .delete('/places/:id', managementGuards, deletePlace);
