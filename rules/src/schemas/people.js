import { isTimeZone } from '../timeZones.js';
import { ROLES } from '../roles.js';
import { pinProblem } from '../witnessing.js';
import * as f from './fields.js';

export const emailField = () =>
  f.satisfying(f.text(254).email('Enter an email address.'), 'Enter an email address.', (value) =>
    /@.+\./.test(value),
  );

export const wardSchema = f.shape({
  name: f.required(f.filled(f.text(80))),
  time_zone: f.required(f.satisfying(f.text(64), 'Enter a time zone such as Europe/Oslo.', isTimeZone)),
});
export const wardChangeSchema = wardSchema.partial();

export const userSchema = f.shape({
  name: f.required(f.filled(f.text(120))),
  email: f.required(emailField()),
  role: f.required(f.oneOf(ROLES)),
  ward_ids: f.required(f.list(f.required(f.id()), 500)),
});
export const userChangeSchema = userSchema.partial().shape({ active: f.flag() });

export const pinSchema = f.shape({ pin: f.required(f.pin()) });

export const newPinSchema = f.shape({
  pin: f.required(
    f.satisfying(
      f.pin(),
      'Choose a PIN that is not a run or a repeat.',
      (pin) => !['run', 'repeat'].includes(pinProblem(pin)),
    ),
  ),
  current_pin: f.pin(),
});

export const wardQuerySchema = f.shape({ all: f.oneOf(['true', 'false']) });
