use std::collections::HashSet;

use anyhow::Context;
use sea_orm::{ConnectionTrait, DatabaseTransaction, DbErr, raw_sql};
use uuid::Uuid;

use super::areas::load_area;
use crate::domain::groups::area::Area;
use crate::domain::groups::progress::{GroupRecords, Progress};
use crate::entities::groups::group;
use crate::error::ApiResult;
use crate::state::AppState;

pub async fn load_progress(
    state: &AppState,
    transaction: &DatabaseTransaction,
    group: &group::Model,
) -> ApiResult<Progress> {
    let area = load_area(state, transaction, &group.boundary_polyline).await?;
    let mut records = load_records(transaction, group.id).await?;
    let section_ids = find_merged_section_ids(transaction, group.id, &area, &records).await?;
    records.completed_section_ids.extend(section_ids);
    Ok(Progress::new(area, &records))
}

async fn load_records(
    transaction: &DatabaseTransaction,
    group_id: Uuid,
) -> ApiResult<GroupRecords> {
    let statement = raw_sql!(
        Postgres,
        "SELECT ARRAY(SELECT section_id FROM group_section_counts WHERE group_id = {group_id}),
             (SELECT min(import_id) FROM group_walks WHERE group_id = {group_id}),
             ARRAY(
                 SELECT DISTINCT street_id FROM manual_completions JOIN groups ON id = group_id
                 WHERE group_id = {group_id} AND completed_on <@ dates
             ),
             ARRAY(SELECT street_id FROM street_exclusions WHERE group_id = {group_id})"
    );
    let row = transaction.query_one_raw(statement).await?;
    let row = row.context("SELECT returned no row")?;
    let read_ids = |index| {
        row.try_get_by_index::<Vec<i32>>(index)
            .map(HashSet::from_iter)
    };
    Ok(GroupRecords {
        completed_section_ids: read_ids(0)?,
        oldest_import_id: row.try_get_by_index(1)?,
        marked_street_ids: read_ids(2)?,
        excluded_street_ids: read_ids(3)?,
    })
}

/// Returns the sections of each marked street that `area` lacks, as after an import joined it to
/// another street.
async fn find_merged_section_ids(
    transaction: &DatabaseTransaction,
    group_id: Uuid,
    area: &Area,
    records: &GroupRecords,
) -> Result<Vec<i32>, DbErr> {
    let mut street_ids = records.marked_street_ids.clone();
    for street in &area.streets {
        street_ids.remove(&street.id);
    }
    if street_ids.is_empty() {
        return Ok(Vec::new());
    }
    let street_ids = Vec::from_iter(street_ids);
    let statement = raw_sql!(
        Postgres,
        "SELECT DISTINCT unnest(section_ids) FROM manual_completions JOIN groups ON id = group_id
         WHERE group_id = {group_id} AND street_id = ANY ({street_ids}) AND completed_on <@ dates"
    );
    let rows = transaction.query_all_raw(statement).await?;
    rows.iter().map(|row| row.try_get_by_index(0)).collect()
}
