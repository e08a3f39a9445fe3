export { html, type Html, type HtmlValue } from '@dosseh/domain';
