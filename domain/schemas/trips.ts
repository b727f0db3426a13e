import Joi from 'joi';
import { noteField } from './fields';

export const declineSchema = Joi.object({ note: noteField.allow('') });

export const hostCancelSchema = Joi.object({ note: noteField });
