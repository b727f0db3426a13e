import Joi from 'joi';
import { sharedNoteField } from './fields';

export const declineSchema = Joi.object({ note: sharedNoteField.allow('') });

export const hostCancelSchema = Joi.object({ note: sharedNoteField });
