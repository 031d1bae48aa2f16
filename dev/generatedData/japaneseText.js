// Every company and person is a random combination of these parts.
const PARTNER_STEMS = splitWords(`北浜 水瀬 霧島 青葉 東雲 白鷺 若竹 千曲 常盤
  瑞穂 朝霧 鳴海 髙砂 大和田 五十嵐 桜川 ミナト アカツキ ヒカリ サンライズ コスモ
  ツバサ フタバ ＮＴＫ さくら`);
const INDUSTRIES = splitWords(`製作所 工業 精機 電機 鋼材 化成 運輸 包装 金属
  商事 テック モータース`);
const SURNAMES = splitWords(`朝倉 森岡 桐島 齋藤 渡邊 髙橋 小野寺 長谷川 藤堂
  宮本 吉田 佐々木`);
const GIVEN_NAMES = splitWords('凛 健司 翔 美咲 大輔 陽子 拓也 千尋 誠 由紀');
const ITEMS = splitWords(`ブラケット シャフト ヒンジピン センサー筐体 冷延鋼板
  亜鉛めっき 段ボール箱 樹脂カバー ワイヤーハーネス ベアリング プレス金型
  定期便運賃 制御基板 ゴムパッキン アルミ鋳物 設備保守`);
const SUBJECTS =
  splitWords(`価格改定 単価見直し 値上げ要請 労務費転嫁 年間契約更新
  原価低減要請 新規見積`);
const COST_DRIVERS = splitWords(
  '原材料費 電力料金 労務費 物流費 燃料費 外注費',
);
const DOCUMENTS = splitWords('見積書 議事録 原価内訳 回答書 価格推移表');

export const PRICE_BASES = ['1個あたり・税抜', '1ロットあたり・税抜', '月額'];

export const CORRECTION_REASONS = [
  '見積書と照合したところ、入力が誤っていたため。',
  '先方の議事録に合わせて修正。',
];

export const VOID_REASON = '別の案件の内容を誤って登録したため。';

export const TERMINAL_REASONS = [
  '対象品の生産終了が決まったため。',
  '条件が折り合わず、次年度に持ち越し。',
];

const OPENINGS_BY_TYPE = {
  offer: [
    '{costDriver}の変動を踏まえ、{item}の新価格を提示した。',
    '{item}の見積書を提出し、改定の根拠を説明した。',
  ],
  reply: [
    '{surname}様より回答。{costDriver}の上昇分は半分まで認めるとのこと。',
    '{item}は他社の見積もりと比べて割高との指摘があった。',
    '今期の予算では満額の受け入れは難しいとの回答。',
  ],
  reOffer: [
    '発注ロットの拡大を条件に、{item}の価格を再提示した。',
    '{costDriver}の内訳を添えて、歩み寄った案を提示した。',
  ],
  internalCheck: [
    '{surname}部長と協議。粗利率{percent}%を下限とする。',
    '経理部に{costDriver}の実績を確認した。前年比で{percent}%増。',
  ],
  note: [
    '先方の購買担当が{surname}様に交代した。',
    '{item}の来期の内示数量は{percent}%減る見込み。',
  ],
};

const DETAILS = [
  '{costDriver}は前回の改定時から{percent}%上昇している。',
  '適用時期は来月の納入分からを想定。',
  '支払条件は月末締め翌月末払いのまま変更しない。',
  '公表されている指数の推移を次回までに用意する。',
  '{surname}課長の決裁が必要で、結論は来週以降になる。',
  '梱包仕様の簡素化による原価低減も併せて検討する。',
];

function splitWords(text) {
  return text.split(/\s+/);
}

export function generateItemName(random) {
  return random.drawItem(ITEMS);
}

export function generateCaseName(random, { itemName, year }) {
  return `${year}年度 ${itemName} ${random.drawItem(SUBJECTS)}`;
}

export function generatePartnerName(random) {
  const name = random.drawItem(PARTNER_STEMS) + random.drawItem(INDUSTRIES);
  return random.drawBoolean(0.5) ? `株式会社${name}` : `${name}株式会社`;
}

export function generatePersonName(random) {
  return `${random.drawItem(SURNAMES)} ${random.drawItem(GIVEN_NAMES)}`;
}

export function generateFileName(random) {
  return `${random.drawItem(DOCUMENTS)}_${random.drawInteger(1000, 9999)}.txt`;
}

export function generateBody(random, { type, itemName }) {
  const firstIndex = random.drawInteger(0, DETAILS.length);
  const details = DETAILS.slice(firstIndex, firstIndex + 2);
  return [random.drawItem(OPENINGS_BY_TYPE[type]), ...details]
    .join('')
    .replaceAll('{item}', itemName)
    .replaceAll('{costDriver}', random.drawItem(COST_DRIVERS))
    .replaceAll('{surname}', random.drawItem(SURNAMES))
    .replaceAll('{percent}', random.drawInteger(3, 25));
}
