import { hash } from 'node:crypto';
import type { Db } from '../db/database';
import { FileAnswer } from '../http/files';
import { found, invalidField } from '../http/refusal';
import type { Scope } from '../http/scope';
import { readPicture } from './pictures';

const LIMITS = { kilobytes: 512, pixels: 2000 };

function checkedLogo(dataUrl: string): { media_type: string; content: Buffer } {
  const content = Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
  const tooLarge = invalidField('logo', { key: 'logo_too_large', values: LIMITS });
  if (content.length > LIMITS.kilobytes * 1024) throw tooLarge;
  const picture = readPicture(content);
  if (!picture?.width || !picture.height) throw invalidField('logo', { key: 'not_a_picture' });
  if (Math.max(picture.width, picture.height) > LIMITS.pixels) throw tooLarge;
  return { media_type: picture.media_type, content };
}

/** Answers the new `logo_url`. It differs for each picture, so that devices can keep their copy. */
export async function replaceLogo(
  db: Db,
  shop_id: string,
  dataUrl: string | null,
): Promise<string | null> {
  const logo = dataUrl === null ? null : checkedLogo(dataUrl);
  await db.deleteFrom('shop_logos').where('shop_id', '=', shop_id).execute();
  if (logo)
    await db
      .insertInto('shop_logos')
      .values({ shop_id, ...logo })
      .execute();
  const logo_url = logo && `/shops/current/logo?v=${hash('sha256', logo.content).slice(0, 12)}`;
  await db.updateTable('shops').set({ logo_url }).where('id', '=', shop_id).execute();
  return logo_url;
}

export async function readLogo({ db, shop }: Scope): Promise<FileAnswer> {
  const { media_type, content } = found(
    await db.selectFrom('shop_logos').selectAll().where('shop_id', '=', shop.id).executeTakeFirst(),
  );
  return new FileAnswer(media_type, content);
}
