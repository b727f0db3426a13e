import Joi from 'joi';
import { noteField } from './fields';

export const declineSchema = Joi.object({ note: noteField.allow('') });
