//! A manual completion completes a whole street without a walk.

use std::collections::HashSet;

use sea_orm::prelude::*;
use sea_orm::{Condition, SelectExt, Set};

use super::access::{MemberKey, run_member_transaction};
use super::areas::load_area;
use crate::domain::groups::dates::get_current_date;
use crate::domain::validation::{check_item_count, check_timestamp};
use crate::entities::groups::manual_completion::{ActiveModel, Column, Entity};
use crate::error::ApiResult;
use crate::schemas::groups::ManualCompletions;
use crate::state::AppState;

const MAX_STREET_COUNT: usize = 1_000;

/// Returns how many of the streets are in the group's area. The others are ignored.
pub async fn create_manual_completions(
    state: &AppState,
    key: MemberKey,
    request: ManualCompletions,
) -> ApiResult<usize> {
    check_item_count("street_ids", request.street_ids.len(), MAX_STREET_COUNT)?;
    let street_ids: HashSet<_> = request.street_ids.into_iter().collect();
    run_member_transaction(state, key, async |transaction, membership| {
        let today = get_current_date(&membership.group, state.now());
        let completed_on = request.completed_on.map_or(today, |date| date.min(today));
        check_timestamp("completed_on", completed_on)?;

        let area = load_area(state, transaction, &membership.group.boundary_polyline).await?;
        let rows: Vec<_> = area
            .streets
            .iter()
            .filter(|street| street_ids.contains(&street.id))
            .map(|street| ActiveModel {
                group_id: Set(key.group_id),
                street_id: Set(street.id),
                user_id: Set(key.user_id),
                completed_on: Set(completed_on),
                section_ids: Set(street.sections.iter().map(|section| section.id).collect()),
            })
            .collect();
        let street_count = rows.len();
        Entity::insert_many(rows)
            .on_conflict_do_nothing()
            .exec_without_returning(transaction)
            .await?;
        Ok(street_count)
    })
    .await
}

/// Deletes the caller's completions of the street, and for an organiser everyone's unless
/// `own_only` is set.
pub async fn delete_manual_completions(
    state: &AppState,
    key: MemberKey,
    street_id: i32,
    own_only: bool,
) -> ApiResult<()> {
    run_member_transaction(state, key, async |transaction, membership| {
        let is_of_street = Condition::all()
            .add(Column::GroupId.eq(key.group_id))
            .add(Column::StreetId.eq(street_id));
        let mut deletion = Entity::delete_many().filter(is_of_street.clone());
        if own_only || !membership.member.is_organiser {
            deletion = deletion.filter(Column::UserId.eq(key.user_id));
        }
        let deleted_count = deletion.exec(transaction).await?.rows_affected;
        let remaining_rows = Entity::find().filter(is_of_street);
        if deleted_count == 0 && !own_only && remaining_rows.exists(transaction).await? {
            membership.require_organiser()?;
        }
        Ok(())
    })
    .await
}
