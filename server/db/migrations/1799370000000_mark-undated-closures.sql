-- Up Migration

-- True when the record gives no dates, so that starts_at only stands in for one.
ALTER TABLE closures ADD COLUMN is_undated boolean;
