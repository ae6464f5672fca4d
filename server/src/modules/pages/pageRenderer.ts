import { readFileSync } from 'node:fs';
import Handlebars from 'handlebars';
import type { Context } from '../../context.ts';
import { resolveServerPath } from '../../lib/paths.ts';

/** Not in the layout, because Prettier's Handlebars formatter drops it. */
const DOCTYPE = '<!doctype html>\n';

function compileTemplate(name: string) {
  return Handlebars.compile(readFileSync(resolveServerPath(`web/templates/${name}.hbs`), 'utf8'), { strict: true });
}

const renderLayout = compileTemplate('layout');

/** Returns a function that renders `web/templates/<templateName>.hbs` inside the layout. Every value is escaped. */
export function definePage(templateName: string, defaultTitle: string) {
  const renderContent = compileTemplate(templateName);
  return ({ config }: Context, pageValues: object = {}): string => {
    const values = { title: defaultTitle, supportEmail: config.SUPPORT_EMAIL, ...pageValues };
    return DOCTYPE + renderLayout({ ...values, content: new Handlebars.SafeString(renderContent(values)) });
  };
}
