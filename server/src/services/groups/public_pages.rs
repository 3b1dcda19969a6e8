//! The page that shows a group's progress to anyone who has its address.

use std::sync::Arc;

use geo::{Rect, Scale};
use sea_orm::prelude::*;
use sea_orm::{IntoActiveModel, Set};

use super::access::{MemberKey, run_organiser_transaction, select_members};
use super::areas::load_area;
use super::progress::load_progress;
use crate::clients::database::begin_snapshot;
use crate::domain::community::plane::encode_points;
use crate::domain::groups::area::Area;
use crate::domain::groups::drawing::calculate_bounds;
use crate::domain::groups::progress::Progress;
use crate::entities::groups::group;
use crate::error::ApiResult;
use crate::schemas::groups::PublicPage;
use crate::state::AppState;

/// A larger area is drawn without its surroundings, which would multiply the size of the page.
const MAX_SURROUNDED_SECTION_COUNT: usize = 2_000;
const SURROUNDINGS_SCALE: f64 = 1.5;

pub struct PublicGroup {
    pub group: group::Model,
    pub member_count: u64,
    pub progress: Progress,
    pub bounds: Option<Rect>,
    /// The streets in and around the area.
    pub surroundings: Option<Arc<Area>>,
}

pub async fn find_public_group(state: &AppState, token: Uuid) -> ApiResult<Option<PublicGroup>> {
    let snapshot = begin_snapshot(&state.database).await?;
    let query = group::Entity::find().filter(group::Column::PublicPageToken.eq(token));
    let Some(group) = query.one(&snapshot).await? else {
        return Ok(None);
    };
    let progress = load_progress(state, &snapshot, &group).await?;
    let bounds = calculate_bounds(&progress.area);
    let section_count = progress.area.list_sections().count();
    let surroundings = match bounds {
        Some(bounds) if section_count <= MAX_SURROUNDED_SECTION_COUNT => {
            let (ring, _) = bounds.scale(SURROUNDINGS_SCALE).to_polygon().into_inner();
            Some(load_area(state, &snapshot, &encode_points(ring)).await?)
        }
        _ => None,
    };
    Ok(Some(PublicGroup {
        member_count: select_members(group.id).count(&snapshot).await?,
        group,
        progress,
        bounds,
        surroundings,
    }))
}

/// Keeps the address of a page that is already on.
pub async fn enable_public_page(
    state: &AppState,
    key: MemberKey,
    show_join_code: bool,
    base_url: &str,
) -> ApiResult<PublicPage> {
    run_organiser_transaction(state, key, async |transaction, group| {
        let token = group.public_page_token.unwrap_or_else(Uuid::new_v4);
        let mut changes = group.into_active_model();
        changes.public_page_token = Set(Some(token));
        changes.show_join_code = Set(show_join_code);
        changes.update(transaction).await?;
        Ok(PublicPage {
            url: format_page_url(base_url, token),
            show_join_code,
        })
    })
    .await
}

pub async fn disable_public_page(state: &AppState, key: MemberKey) -> ApiResult<()> {
    run_organiser_transaction(state, key, async |transaction, group| {
        let mut changes = group.into_active_model();
        changes.public_page_token = Set(None);
        changes.update(transaction).await?;
        Ok(())
    })
    .await
}

pub(super) fn describe_public_page(group: &group::Model, base_url: &str) -> Option<PublicPage> {
    Some(PublicPage {
        url: format_page_url(base_url, group.public_page_token?),
        show_join_code: group.show_join_code,
    })
}

pub fn format_invitation_url(base_url: &str, join_code: &str) -> String {
    format!("{base_url}/join/{join_code}")
}

fn format_page_url(base_url: &str, token: Uuid) -> String {
    format!("{base_url}/progress/{}", token.simple())
}
