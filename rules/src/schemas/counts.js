import * as f from './fields.js';

const MAX_COUNT_LINES = 1000;
export const MAX_NOTE_LENGTH = 2000;
export const PHOTO_EDGE = 1600;

const photoPath = () =>
  f
    .satisfying(f.text(), 'This must be a photo_path that an upload gave.', (path) =>
      f.isId(/^\/photos\/(.+)$/.exec(path)?.[1]),
    )
    .nullable();

const note = () => f.required(f.filled(f.prose(MAX_NOTE_LENGTH)));

const countLine = f.shape({
  compartment_id: f.required(f.id()),
  counted: f.required(f.whole()),
  counted_at: f.moment(),
});

export const countSchema = f.operation({
  unit_id: f.required(f.id()),
  lines: f.required(f.list(f.required(countLine), MAX_COUNT_LINES).min(1, 'Count at least one compartment.')),
  handover: f.flag(),
});

export const countQuerySchema = f.paged({ ward_id: f.id(), unit_id: f.id() });

export const discrepancyQuerySchema = f.paged({
  ward_id: f.required(f.id()),
  status: f.oneOf(['open', 'resolved']),
});

export const discrepancyReportSchema = f.operation({
  compartment_id: f.required(f.id()),
  note: note(),
  counted: f.whole(),
  counted_at: f.moment(),
  photo_path: photoPath(),
});

export const discrepancyNoteSchema = f.operation({ note: note(), photo_path: photoPath() });

export const resolutionSchema = f.operation({
  note: note(),
  adjust: f.flag(),
  stock_lot_id: f.id().nullable(),
  lot: f.filled(f.text(60)),
  expiry: f.day(),
  outstanding: f.whole(-Infinity, Infinity),
  photo_path: photoPath(),
});

export const photoUploadSchema = f.shape({ ward_id: f.required(f.id()) });
