-- Up Migration

-- When the operator closed one feature: the others on the same ground, which were left open.
ALTER TABLE orders ADD COLUMN spared_ids text[];
