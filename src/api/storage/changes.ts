import * as v from 'valibot';
import { type Collection, type CollectionRules, getId } from './collections';
import { DEFAULT_SETTINGS, type Settings } from './records';

type Refusal = { status: 'failed' } | { status: 'limit-reached'; limit: number };

export type WriteResult = { status: 'saved' } | Refusal;

/**
 * A pure state transition, so it can be replayed after a rollback. It returns `collection` itself
 * when there is nothing to write.
 */
export type Change<Item> = (
  collection: Collection<Item>,
  rules: CollectionRules<Item>,
) => Collection<Item> | Refusal;

/** Inserts `record` at index 0 and removes its duplicate. */
export function addRecord<Item>(record: Item): Change<Item> {
  return (collection, rules) => {
    const parsed = v.safeParse(rules.schema, record);
    if (!parsed.success) return { status: 'failed' };
    const duplicate = findDuplicate(collection, record, rules);
    const otherRecords = collection.records.filter(other => other !== duplicate);
    return applyLimits({ ...collection, records: [parsed.output, ...otherRecords] }, rules);
  };
}

export function addRecordIfAbsent<Item>(record: Item): Change<Item> {
  return (collection, rules) =>
    findDuplicate(collection, record, rules) ? collection : addRecord(record)(collection, rules);
}

/** Keeps the record's index. Fails when no record has `id`. */
export function updateRecord<Item extends { id: string }>(
  id: string,
  fields: NoInfer<Partial<Item>>,
): Change<Item> {
  return (collection, rules) => {
    const record = findRecord(collection.records, id);
    const parsed = record && v.safeParse(rules.schema, { ...record, ...fields, id });
    if (!parsed?.success) return { status: 'failed' };
    const records = collection.records.map(other => (other === record ? parsed.output : other));
    return { ...collection, records };
  };
}

export function mergeSettings(fields: Partial<Settings>): Change<Settings> {
  return (collection, rules) => {
    const settings = getSettings(collection);
    const merged = { ...settings, ...fields };
    const isUnchanged = JSON.stringify(merged) === JSON.stringify(settings);
    return isUnchanged ? collection : addRecord(merged)(collection, rules);
  };
}

export function getSettings(collection: Collection<Settings>): Settings {
  return collection.records[0] ?? DEFAULT_SETTINGS;
}

export function removeRecord<Item extends { id: string }>(id: string): Change<Item> {
  return collection => {
    const { records, undoRecords } = collection;
    const record = findRecord(records, id);
    if (!record) return collection;
    // Additions go to index 0, so a record that undoRecords lacks precedes all that it has.
    const undoIds = new Set(undoRecords.map(getId));
    const addedRecords = records.filter(other => !undoIds.has(other.id));
    return {
      ...collection,
      records: records.filter(other => other !== record),
      undoRecords: [
        ...addedRecords,
        ...undoRecords.map(other => (other.id === id ? record : other)),
      ],
    };
  };
}

/** Reverses `removeRecord`, unless the record or a duplicate of it is present again. */
export function restoreRecord<Item extends { id: string }>(id: string): Change<Item> {
  return (collection, rules) => {
    const { undoRecords } = collection;
    const record = findRecord(undoRecords, id);
    if (!record || findDuplicate(collection, record, rules)) return collection;
    const olderIds = new Set(undoRecords.slice(undoRecords.indexOf(record) + 1).map(getId));
    const records = [
      ...collection.records.filter(other => !olderIds.has(other.id)),
      record,
      ...collection.records.filter(other => olderIds.has(other.id)),
    ];
    return applyLimits({ ...collection, records }, rules);
  };
}

function applyLimits<Item>(
  collection: Collection<Item>,
  { maxCount = Infinity, retainedCount }: CollectionRules<Item>,
): Collection<Item> | Refusal {
  if (collection.records.length > maxCount) return { status: 'limit-reached', limit: maxCount };
  return { ...collection, records: collection.records.slice(0, retainedCount) };
}

function findRecord<Item extends { id: string }>(
  records: readonly Item[],
  id: string,
): Item | undefined {
  return records.find(record => record.id === id);
}

function findDuplicate<Item>(
  collection: Collection<Item>,
  record: Item,
  rules: CollectionRules<Item>,
): Item | undefined {
  const uniqueKey = rules.getUniqueKey(record);
  return collection.records.find(other => rules.getUniqueKey(other) === uniqueKey);
}
