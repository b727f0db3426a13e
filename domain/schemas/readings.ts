import Joi from 'joi';
import { odometerUnits, parseLevel, parseOdometer } from '../readings';
import { readingsFields } from './fields';

/** Turns typed readings into those that are stored. */
export const typedReadingsSchema = (knownKm?: number) =>
  Joi.object({
    unit: Joi.valid(...odometerUnits),
    odometer: Joi.string()
      .trim()
      .custom((text: string, helpers) => {
        const km = parseOdometer(
          text,
          helpers.state.ancestors[0].unit,
          knownKm,
        );
        if (km === null) {
          return helpers.error('odometer.notANumber');
        }
        return readingsFields.odometerKm.validate(km).error
          ? helpers.error('odometer.tooLarge')
          : km;
      }),
    level: Joi.string()
      .trim()
      .custom(
        (text: string, helpers) =>
          parseLevel(text) ?? helpers.error('level.notAPercentage'),
      ),
  }).custom(({ odometer, level }) => ({
    odometerKm: odometer,
    fuelPct: level,
  }));
