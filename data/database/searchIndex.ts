/**
 * SQL that gives a table a full-text index named `<table>_search` over its `search_text`, and the
 * triggers that keep it true. Search asks only which rows hold a word, so no positions are stored.
 * `<table>_words` lists the words in that index.
 */
export function searchIndexSql(table: 'features' | 'landmarks'): string {
  const index = `${table}_search`;
  const addNew = `INSERT INTO ${index} (rowid, search_text) VALUES (new.key, new.search_text);`;
  const removeOld = `INSERT INTO ${index} (${index}, rowid, search_text)
                     VALUES ('delete', old.key, old.search_text);`;
  return `
    CREATE VIRTUAL TABLE ${index} USING fts5 (
      search_text, content = ${table}, content_rowid = key, detail = none, columnsize = 0
    );
    CREATE VIRTUAL TABLE ${table}_words USING fts5vocab (${index}, row);
    CREATE TRIGGER ${index}_insert AFTER INSERT ON ${table} BEGIN ${addNew} END;
    CREATE TRIGGER ${index}_delete AFTER DELETE ON ${table} BEGIN ${removeOld} END;
    CREATE TRIGGER ${index}_update AFTER UPDATE ON ${table}
      WHEN old.search_text != new.search_text
    BEGIN ${removeOld} ${addNew} END;
  `;
}
