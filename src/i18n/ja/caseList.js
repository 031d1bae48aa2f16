export const caseList = {
  title: '案件',
  search: '取引先名・案件名で検索',
  tab: {
    inDiscussion: '協議中',
    agreed: '合意済み',
    closed: '終了',
  },
  lastSpeaker: {
    us: '最終発言：当社',
    counterparty: '最終発言：先方',
  },
  noEvents: 'やり取りなし',
  firstLaunch: {
    title: '案件はまだありません',
    message: '価格交渉ごとに案件を作成し、\n提示や回答を記録しましょう。',
    privacy: 'データはこの端末にだけ保存されます',
  },
  emptyTab: {
    inDiscussion: {
      title: '協議中の案件はありません',
      message: '次の交渉が始まったら案件を作成してください。',
    },
    agreed: {
      title: '合意済みの案件はありません',
      message: '合意を記録した案件がここに表示されます。',
    },
    closed: {
      title: '終了した案件はありません',
      message: '終了・中止・取り下げの案件がここに残ります。',
    },
  },
  emptyFilter: {
    us: '最後の発言が当社の案件はありません。',
    counterparty: '最後の発言が先方の案件はありません。',
  },
  clearFilter: '絞り込みを解除',
  noMatches: '該当する案件はありません',
  searchHint:
    '取引先名や案件名の一部、または「#14」のように案件番号で検索できます。',
  noMatchesInTab: 'このタブには該当がありません',
  otherTabHint: 'ほかのタブに該当する案件があります。',
  showMatches_other: '「{{tab}}」の{{count}}件を表示',
};

export const eventSearch = {
  title: '記録内を検索',
  linkHint: '内容と添付資料名から「{{searchText}}」を探す',
  search: '内容・添付資料名で検索',
  prompt: '検索する語句を入力してください',
  noMatches: '該当する記録はありません',
  scope: 'すべての案件の記録（訂正後）の内容と添付資料名が対象です。',
};
