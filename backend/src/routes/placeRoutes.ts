import { Router } from 'express';
import { getPlaceSearch } from '../controllers/placeController';
import { authenticateRequest } from '../middleware/authenticateRequest';

export const placeRouter = Router().get('/places/search', authenticateRequest, getPlaceSearch);
