// Compiled from unofficial lists and incomplete, so the case form also accepts a custom court.
import type { CourtKind, CourtLevel, YearKind } from './terms';

export interface Court {
  name: string;
  level: CourtLevel;
  kind: CourtKind;
}

function splitNames(names: string): string[] {
  return names.split('،').map((name) => name.trim());
}

const APPEAL_SEATS = splitNames('القاهرة، الإسكندرية، طنطا، المنصورة، الإسماعيلية، بني سويف، أسيوط، قنا');

const APPEAL_BRANCHES = splitNames(`
  شمال القاهرة، الجيزة، دمنهور، مطروح، المحلة، بنها، شبين الكوم، كفر الشيخ، الزقازيق، دمياط، بورسعيد،
  السويس، الطور، التل الكبير، الفيوم، المنيا، سوهاج، الوادي الجديد، البحر الأحمر، الأقصر، أسوان`);

const PRIMARY_SEATS = splitNames(`
  شمال القاهرة، جنوب القاهرة، القاهرة الجديدة، حلوان، شمال الجيزة، جنوب الجيزة،
  شرق الإسكندرية، غرب الإسكندرية، شمال دمنهور، جنوب دمنهور، مرسى مطروح،
  شرق طنطا، غرب طنطا، شمال بنها، جنوب بنها، شبين الكوم، كفر الشيخ،
  شمال المنصورة، جنوب المنصورة، شمال الزقازيق، جنوب الزقازيق، دمياط،
  الإسماعيلية، بورسعيد، السويس، شمال سيناء، جنوب سيناء، بني سويف، الفيوم، المنيا،
  شمال أسيوط، جنوب أسيوط، سوهاج، الوادي الجديد، قنا، الأقصر، أسوان، البحر الأحمر`);

const PARTIAL_DISTRICTS = splitNames(`
  الوايلي، الأزبكية، شبرا، الزيتون، مصر الجديدة، مدينة نصر، بولاق، روض الفرج، عين شمس، الشرابية،
  القاهرة الجديدة، المطرية، المرج، السلام، الدرب الأحمر، الخليفة، مصر القديمة، السيدة زينب،
  باب الشعرية، الموسكي، الجمالية، المعادي، عابدين، حلوان، التبين و15 مايو،
  بندر الجيزة، بندر إمبابة، مركز إمبابة، الدقي، العجوزة، الوراق، كرداسة، أوسيم، العمرانية، الهرم،
  6 أكتوبر، البدرشين، الصف، بولاق الدكرور، العياط، أطفيح،
  المنتزه، العطارين، الرمل، محرم بك، الدخيلة، العامرية، برج العرب، المنشية، سيدي جابر، كرموز،
  مينا البصل، الجمرك، باب شرقي، اللبان`);

function createCourts(level: CourtLevel, kind: CourtKind, names: string[]): Court[] {
  return names.map((name) => ({ name, level, kind }));
}

export const COURTS: readonly Court[] = [
  ...createCourts(
    'primary',
    'ordinary',
    PRIMARY_SEATS.map((seat) => `محكمة ${seat} الابتدائية`),
  ),
  ...createCourts('partial', 'ordinary', [
    ...PARTIAL_DISTRICTS.map((district) => `محكمة ${district} الجزئية`),
    'محكمة القاهرة للأمور المستعجلة',
  ]),
  ...createCourts('appeal', 'ordinary', [
    ...APPEAL_SEATS.map((seat) => `محكمة استئناف ${seat}`),
    ...APPEAL_BRANCHES.map((branch) => `مأمورية استئناف ${branch}`),
  ]),
  ...createCourts('appeal', 'family', ['مأمورية استئناف التجمع (أسرة)']),
  ...createCourts('cassation', 'ordinary', ['محكمة النقض']),
  ...createCourts(
    'other',
    'family',
    PARTIAL_DISTRICTS.map((district) => `محكمة أسرة ${district}`),
  ),
  ...createCourts(
    'other',
    'economic',
    APPEAL_SEATS.map((seat) => `محكمة ${seat} الاقتصادية`),
  ),
  ...createCourts(
    'other',
    'labor',
    PRIMARY_SEATS.map((seat) => `محكمة ${seat} العمالية`),
  ),
  ...createCourts('other', 'state_council', [
    'المحكمة الإدارية العليا',
    'محكمة القضاء الإداري',
    'المحكمة الإدارية',
    'المحكمة التأديبية',
    'هيئة مفوضي الدولة',
  ]),
  ...createCourts('other', 'other', [
    'المحكمة الدستورية العليا',
    'المحكمة العسكرية',
    'لجنة الطعن الضريبي',
    'هيئة تحكيم',
  ]),
];

export function findCourt(name: string): Court | undefined {
  return COURTS.find((court) => court.name === name);
}

export function getDefaultYearKind({ level, kind }: Omit<Court, 'name'>): YearKind {
  return level === 'appeal' || level === 'cassation' || kind === 'state_council' ? 'judicial' : 'calendar';
}

/** Drops the leading «محكمة», as lawyers do in lists. */
export function shortenCourtName(name: string): string {
  return name.replace(/^محكمة /, '');
}
