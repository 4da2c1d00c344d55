import { sql, when } from './sql.js';

/** Makes requests and tries for one email address take turns until the transaction ends, on any server. */
export const lockMailedCodes = (db, emailHash) =>
  db.rows(sql`select pg_advisory_xact_lock(hashtextextended(${emailHash}, 0))`);

export const countMailedCodes = (db, { emailHash, callerHash }, since) =>
  db.row(sql`
    select count(*) filter (where email_hash = ${emailHash}) as "forEmail",
      count(*) filter (where caller_hash = ${callerHash}) as "byCaller",
      count(*) filter (where email_hash = ${emailHash} and caller_hash = ${callerHash}) as "forEmailByCaller"
    from mailed_codes where (email_hash = ${emailHash} or caller_hash = ${callerHash}) and created_at > ${since}`);

/** Gives the `user_id` of the active user with that email, or null. */
export const insertMailedCode = (db, { email, emailHash, callerHash, challenge, codeHash }, now) =>
  db.row(sql`
    insert into mailed_codes (email_hash, caller_hash, code_challenge, code_hash, user_id, created_at)
    values (${emailHash}, ${callerHash}, ${challenge}, ${codeHash},
      (select id from users where email = ${email} and active), ${now})
    returning user_id`);

/**
 * Counts a try against each code of one sign-in that can still be used. The one that matches has a `user_id`,
 * provided that its user is still active and still has that email.
 */
export const tryMailedCodes = (db, { email, emailHash, challenge, codeHash }, { since, tries }) =>
  db.rows(sql`
    update mailed_codes c set misses = misses + 1
    where email_hash = ${emailHash} and code_challenge = ${challenge} and created_at > ${since} and misses < ${tries}
    returning misses, (
      select id from users where id = c.user_id and email = ${email} and active and c.code_hash = ${codeHash}
    ) as user_id`);

/** All codes for an email address, or with `challenge` those of one sign-in. */
export const deleteMailedCodesFor = (db, emailHash, challenge) =>
  db.rows(sql`
    delete from mailed_codes where email_hash = ${emailHash} ${when(challenge, sql`and code_challenge = ${challenge}`)}`);

export const insertAuthorizationCode = (db, { hash, userId, redirectUri, codeChallenge }, now) =>
  db.rows(sql`
    insert into authorization_codes (hash, user_id, redirect_uri, code_challenge, created_at)
    values (${hash}, ${userId}, ${redirectUri}, ${codeChallenge}, ${now})`);

/** Reads a code by deleting it, so that of two callers only one gets it. */
export const takeAuthorizationCode = (db, hash) =>
  db.row(sql`
    delete from authorization_codes where hash = ${hash} returning user_id, redirect_uri, code_challenge, created_at`);

export const deleteCodes = (db, before) =>
  db.rows(sql`
    with mailed as (delete from mailed_codes where created_at < ${before})
    delete from authorization_codes where created_at < ${before}`);
