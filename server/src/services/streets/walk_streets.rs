//! The streets of a walk, for its owner.

use std::collections::HashMap;

use sea_orm::prelude::*;
use sea_orm::sea_query::OnConflict;
use sea_orm::{DatabaseTransaction, Set};
use turas_streets::Section;

use super::import_locks::pin_latest_import;
use super::queries::{load_list_names, match_lines};
use crate::concurrency::run_blocking;
use crate::domain::walk::Adjustment;
use crate::entities::streets::{street_match, street_section};
use crate::entities::walk;
use crate::error::{ApiError, ApiResult};
use crate::schemas::streets::WalkStreet;
use crate::services::groups::walks::write_group_walks;
use crate::services::users::run_user_transaction;
use crate::services::walks::{find_walk, load_segments};
use crate::state::AppState;

pub async fn list_walk_streets(
    state: &AppState,
    user_id: Uuid,
    local_id: Uuid,
) -> ApiResult<Vec<WalkStreet>> {
    let section_ids = refresh_street_match(state, user_id, local_id).await?;
    let indices: HashMap<i32, usize> = section_ids.iter().copied().zip(0..).collect();
    let mut sections = street_section::Entity::find()
        .filter(street_section::Column::Id.eq_any(section_ids))
        .all(&state.database)
        .await?;
    sections.sort_by_key(|section| indices[&section.id]);

    let street_ids = sections.iter().map(|section| section.street_id).collect();
    let mut polylines = HashMap::<i32, Vec<String>>::new();
    for section in sections {
        polylines
            .entry(section.street_id)
            .or_default()
            .push(section.polyline);
    }
    let names = list_street_names(&state.database, street_ids).await?;
    let streets = names.into_iter().map(|(street_id, name)| WalkStreet {
        street_id,
        name,
        polylines: polylines.remove(&street_id).unwrap_or_default(),
    });
    Ok(streets.collect())
}

/// Returns the walk's section ids, after matching it again if streets were imported since.
pub async fn refresh_street_match(
    state: &AppState,
    user_id: Uuid,
    local_id: Uuid,
) -> ApiResult<Vec<i32>> {
    run_user_transaction(state, user_id, async |transaction, user| {
        let walk = find_walk(transaction, user_id, local_id).await?;
        let walk = walk.ok_or(ApiError::NotFound)?;
        let import_id = pin_latest_import(transaction).await?;
        match street_match::Entity::find_by_id(walk.id)
            .one(transaction)
            .await?
        {
            Some(stored) if Some(stored.import_id) == import_id => Ok(stored.section_ids),
            _ => {
                let section_ids = update_street_match(transaction, &walk).await?;
                if !walk.group_ids.is_empty() {
                    write_group_walks(transaction, &user, &[walk]).await?;
                }
                Ok(section_ids)
            }
        }
    })
    .await
}

/// Matches the stored route of `walk`, updates its `street_names`, and returns its section ids.
///
/// The caller must hold the user's row lock, which also limits each user to one match at a time.
pub async fn update_street_match(
    transaction: &DatabaseTransaction,
    walk: &walk::Model,
) -> ApiResult<Vec<i32>> {
    let Some(import_id) = pin_latest_import(transaction).await? else {
        return Ok(Vec::new());
    };
    let sections = match_route(transaction, walk).await?;
    let (section_ids, street_ids): (Vec<_>, _) = sections
        .iter()
        .map(|section| (section.id, section.street_id))
        .unzip();
    let row = street_match::ActiveModel {
        walk_id: Set(walk.id),
        import_id: Set(import_id),
        section_ids: Set(section_ids.clone()),
    };
    let on_conflict = OnConflict::column(street_match::Column::WalkId)
        .update_columns([
            street_match::Column::ImportId,
            street_match::Column::SectionIds,
        ])
        .to_owned();
    street_match::Entity::insert(row)
        .on_conflict(on_conflict)
        .exec_without_returning(transaction)
        .await?;

    let names = list_street_names(transaction, street_ids).await?;
    let street_names: Vec<_> = names.into_iter().map(|(_, name)| name).collect();
    if street_names != walk.street_names {
        walk::Entity::update_many()
            .col_expr(walk::Column::StreetNames, street_names.into())
            .filter(walk::Column::Id.eq(walk.id))
            .exec(transaction)
            .await?;
    }
    Ok(section_ids)
}

async fn match_route(
    transaction: &DatabaseTransaction,
    walk: &walk::Model,
) -> ApiResult<Vec<Section>> {
    let segments = load_segments(transaction, walk).await?;
    let adjustment = Adjustment::from(walk);
    let lines = run_blocking(move || adjustment.decode_lines(&segments)).await?;
    match_lines(transaction, lines.map_err(anyhow::Error::from)?).await
}

/// Returns each distinct one of `street_ids` with its name, in order of first occurrence.
async fn list_street_names(
    database: &impl ConnectionTrait,
    street_ids: Vec<i32>,
) -> Result<Vec<(i32, String)>, DbErr> {
    let mut names = load_list_names(database, street_ids.clone()).await?;
    Ok(street_ids
        .iter()
        .filter_map(|id| names.remove_entry(id))
        .collect())
}
