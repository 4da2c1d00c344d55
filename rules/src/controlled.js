import { foldText } from './text.js';

// Starts of words, so that salts and other languages' endings match (morfina, fentanilo) and apomorphine does not.
const STEMS = `
  morphin morfin diamorph diamorf hydromorph hydromorf hidromorf oxymorph papaveretum opium
  oxycodon oxykodon oksykodon oxicodon hydrocodon codein kodein dihydrocodein
  fentan alfentan sufentan remifentan methadon metadon levomethadon buprenor
  pethidin petidin meperidin ketobemidon piritramid tapentadol tramadol pentazocin butorphanol
  ketamin esketamin dronabinol nabilon oxybat oxibat
  midazolam diazepam lorazepam clonazepam klonazepam alprazolam temazepam oxazepam oksazepam nitrazepam
  flunitrazepam bromazepam triazolam remimazolam clobazam chlordiazepox zolpidem zopiclon zopiklon
  phenobarb fenobarb pentobarb secobarb amobarb
  methylphenid metylfenid metilfenid dexmethylphenid amphetam amfetam dexamphetam dexamfetam
  dextroamphetam lisdexam methamphetam
  oramorph sevredol oxycontin oxynorm percocet vicodin dilaudid palladon demerol durogesic duragesic
  subutex suboxone temgesic ketalar dormicum valium ativan xanax ritalin concerta adderall`;

const CONTROLLED = new RegExp(`(^|[^a-z])(${STEMS.trim().split(/\s+/).join('|')})`);

/**
 * Whether a name is that of a drug which most countries control. It only proposes `restricted`, for a
 * pharmacist to confirm: the law differs by country, and no list of names is complete.
 */
export const looksControlled = (name) => CONTROLLED.test(foldText(name));
