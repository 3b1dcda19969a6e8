//! Tells the owner of a walk what it added to each group, and which streets its zones hide.

use std::collections::HashSet;
use std::sync::Arc;

use anyhow::Context;
use sea_orm::QueryOrder;
use sea_orm::prelude::*;

use super::access::select_user_groups;
use super::progress::load_progress;
use crate::concurrency::run_blocking;
use crate::domain::community::trimming::ZoneSet;
use crate::domain::groups::dates::DateRange;
use crate::domain::groups::progress::Progress;
use crate::entities::groups::{group, group_walk};
use crate::error::{ApiError, ApiResult};
use crate::schemas::groups::{AddedStreet, HiddenZoneStreet, WalkContribution};
use crate::services::community::trimming::load_trimmings;
use crate::services::users::run_user_transaction;
use crate::services::walks::find_walk;
use crate::state::AppState;

pub async fn list_contributions(
    state: &AppState,
    user_id: Uuid,
    local_id: Uuid,
) -> ApiResult<Vec<WalkContribution>> {
    run_user_transaction(state, user_id, async |transaction, _| {
        let walk = find_walk(transaction, user_id, local_id).await?;
        let walk = walk.ok_or(ApiError::NotFound)?;
        let mut groups = select_user_groups(user_id)
            .filter(group::Column::Id.eq_any(walk.group_ids.clone()))
            .order_by_asc(group::Column::Name)
            .all(transaction)
            .await?;
        groups.retain(|group| DateRange::from(group).contains(walk.local_date));
        if groups.is_empty() {
            return Ok(Vec::new());
        }

        let mut trimmings =
            load_trimmings(transaction, user_id, std::slice::from_ref(&walk)).await?;
        let zones = Arc::new(trimmings.pop().context("the walk has no trimming")?.zones);
        let mut contributions = Vec::new();
        for group in groups {
            let progress = load_progress(state, transaction, &group).await?;
            let row = group_walk::Entity::find_by_id((walk.id, group.id))
                .one(transaction)
                .await?;
            let added_ids = row
                .into_iter()
                .flat_map(|row| row.added_section_ids)
                .collect();
            let zones = zones.clone();
            let describe = move || describe_contribution(group, &progress, &added_ids, &zones);
            contributions.push(run_blocking(describe).await?);
        }
        Ok(contributions)
    })
    .await
}

fn describe_contribution(
    group: group::Model,
    progress: &Progress,
    added_section_ids: &HashSet<i32>,
    zones: &ZoneSet,
) -> WalkContribution {
    let totals = progress.calculate_totals();
    let added_streets = list_added_streets(progress, added_section_ids);
    WalkContribution {
        group_id: group.id,
        name: group.name,
        street_count: totals.street_count,
        completed_street_count: totals.completed_street_count,
        added_length_m: added_streets
            .iter()
            .map(|street| street.added_length_m)
            .sum(),
        added_streets,
        hidden_zone_streets: list_hidden_zone_streets(progress, zones),
    }
}

fn list_added_streets(progress: &Progress, section_ids: &HashSet<i32>) -> Vec<AddedStreet> {
    let streets = progress.list_included_streets().map(|street| AddedStreet {
        street_id: street.details.id,
        name: street.details.name.clone(),
        added_length_m: street
            .list_completed_sections()
            .filter(|section| section_ids.contains(&section.id))
            .map(|section| section.length_m)
            .sum(),
        is_completed: street.is_completed(),
    });
    streets.filter(|street| street.added_length_m > 0).collect()
}

/// Ignores which streets were walked, because those would point to the door.
fn list_hidden_zone_streets(progress: &Progress, zones: &ZoneSet) -> Vec<HiddenZoneStreet> {
    progress
        .list_pending_streets()
        .map(|pending| &pending.details)
        .filter(|street| {
            street
                .sections
                .iter()
                .any(|section| zones.intersects_line(&section.line))
        })
        .map(|street| HiddenZoneStreet {
            street_id: street.id,
            name: street.name.clone(),
        })
        .collect()
}
