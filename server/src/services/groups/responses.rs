//! What a member reads. None of it says who completed or claimed a street, when, or how often.

use std::collections::HashSet;

use sea_orm::prelude::*;
use sea_orm::{DatabaseTransaction, raw_sql};

use super::access::{MemberKey, Membership, list_memberships, load_membership, select_members};
use super::areas::load_area;
use super::claims::{list_own_claims, load_claims};
use super::progress::load_progress;
use super::public_pages::{describe_public_page, format_invitation_url};
use crate::clients::database::begin_snapshot;
use crate::domain::groups::dates::has_ended;
use crate::domain::groups::progress::Progress;
use crate::error::ApiResult;
use crate::schemas::groups::{Group, GroupGeometry, GroupProgress, GroupStreet};
use crate::state::AppState;

const MAX_ORGANISER_NAME_COUNT: i64 = 10;

pub async fn list_groups(state: &AppState, user_id: Uuid, base_url: &str) -> ApiResult<Vec<Group>> {
    let snapshot = begin_snapshot(&state.database).await?;
    let mut memberships = list_memberships(&snapshot, user_id).await?;
    let now = state.now();
    memberships.sort_by_key(|membership| has_ended(&membership.group, now));
    let mut groups = Vec::new();
    for membership in memberships {
        let progress = load_progress(state, &snapshot, &membership.group).await?;
        groups.push(describe_group(state, &snapshot, membership, &progress, base_url).await?);
    }
    Ok(groups)
}

pub async fn get_group(state: &AppState, key: MemberKey, base_url: &str) -> ApiResult<Group> {
    let (snapshot, membership, progress) = load_group_snapshot(state, key).await?;
    describe_group(state, &snapshot, membership, &progress, base_url).await
}

pub async fn get_geometry(state: &AppState, key: MemberKey) -> ApiResult<GroupGeometry> {
    let snapshot = begin_snapshot(&state.database).await?;
    let group = load_membership(&snapshot, key).await?.group;
    let area = load_area(state, &snapshot, &group.boundary_polyline).await?;
    Ok(area.geometry.clone())
}

pub async fn get_progress(
    state: &AppState,
    key: MemberKey,
    base_url: &str,
) -> ApiResult<GroupProgress> {
    let (snapshot, membership, progress) = load_group_snapshot(state, key).await?;
    let group = describe_group(state, &snapshot, membership, &progress, base_url).await?;
    let claims = load_claims(&snapshot, key.group_id, state.now()).await?;
    let own_marked_ids = load_own_marked_street_ids(&snapshot, key).await?;
    Ok(GroupProgress {
        completed_sections: progress.encode_completed_sections(),
        claimed_streets: progress.encode_streets(|street| {
            street.is_pending() && claims.contains_key(&street.details.id)
        }),
        excluded_streets: progress.encode_streets(|street| street.is_excluded),
        marked_streets: progress.encode_streets(|street| {
            street.is_marked && (group.is_organiser || own_marked_ids.contains(&street.details.id))
        }),
        own_marked_streets: progress.encode_streets(|street| {
            street.is_marked && own_marked_ids.contains(&street.details.id)
        }),
        group,
    })
}

pub async fn list_streets(state: &AppState, key: MemberKey) -> ApiResult<Vec<GroupStreet>> {
    let (_, _, progress) = load_group_snapshot(state, key).await?;
    let streets = progress.list_included_streets().map(|street| GroupStreet {
        street_id: street.details.id,
        name: street.details.name.clone(),
        length_m: street.details.length_m,
        completed_length_m: street.completed_length_m,
    });
    Ok(streets.collect())
}

async fn load_group_snapshot(
    state: &AppState,
    key: MemberKey,
) -> ApiResult<(DatabaseTransaction, Membership, Progress)> {
    let snapshot = begin_snapshot(&state.database).await?;
    let membership = load_membership(&snapshot, key).await?;
    let progress = load_progress(state, &snapshot, &membership.group).await?;
    Ok((snapshot, membership, progress))
}

async fn describe_group(
    state: &AppState,
    snapshot: &DatabaseTransaction,
    Membership { group, member }: Membership,
    progress: &Progress,
    base_url: &str,
) -> ApiResult<Group> {
    let totals = progress.calculate_totals();
    let claims = load_claims(snapshot, group.id, state.now()).await?;
    Ok(Group {
        invitation_url: format_invitation_url(base_url, &group.join_code),
        public_page: describe_public_page(&group, base_url),
        id: group.id,
        name: group.name,
        boundary_polyline: group.boundary_polyline,
        starts_on: group.starts_on,
        ends_on: group.ends_on,
        time_zone: group.time_zone,
        join_code: group.join_code,
        member_count: select_members(group.id).count(snapshot).await? as i32,
        organiser_names: list_organiser_names(snapshot, group.id).await?,
        is_organiser: member.is_organiser,
        can_narrow_dates: group.can_narrow_dates,
        street_count: totals.street_count,
        completed_street_count: totals.completed_street_count,
        length_m: totals.length_m,
        completed_length_m: totals.completed_length_m,
        geometry_version: progress.area.geometry.version.clone(),
        own_claims: list_own_claims(&claims, progress, member.user_id),
    })
}

async fn list_organiser_names(
    snapshot: &DatabaseTransaction,
    group_id: Uuid,
) -> Result<Vec<String>, DbErr> {
    let statement = raw_sql!(
        Postgres,
        "SELECT (SELECT display_name FROM users WHERE id = user_id) FROM group_members
         WHERE group_id = {group_id} AND is_organiser
         ORDER BY join_sequence LIMIT {MAX_ORGANISER_NAME_COUNT}"
    );
    let rows = snapshot.query_all_raw(statement).await?;
    rows.iter().map(|row| row.try_get_by_index(0)).collect()
}

async fn load_own_marked_street_ids(
    snapshot: &DatabaseTransaction,
    key: MemberKey,
) -> Result<HashSet<i32>, DbErr> {
    let statement = raw_sql!(
        Postgres,
        "SELECT street_id FROM manual_completions JOIN groups ON id = group_id
         WHERE group_id = {key.group_id} AND user_id = {key.user_id} AND completed_on <@ dates"
    );
    let rows = snapshot.query_all_raw(statement).await?;
    rows.iter().map(|row| row.try_get_by_index(0)).collect()
}
