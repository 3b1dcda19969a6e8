use axum::extract::State;
use axum::http::StatusCode;
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::error::{ApiResult, ErrorBody};
use crate::extractors::{AuthenticatedUser, BaseUrl, ClientAddress, Json, Path, Query};
use crate::schemas::groups::{
    Group, GroupInvitation, GroupMemberUpdate, GroupMembers, JoinRequest,
};
use crate::services::groups::access::MemberKey;
use crate::services::groups::{invitations, members, responses};
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_group_invitation))
        .routes(routes!(join_group))
        .routes(routes!(replace_join_code))
        .routes(routes!(leave_group))
        .routes(routes!(list_group_members))
        .routes(routes!(update_group_member, remove_group_member))
}

/// Get the group that a join code invites to
#[utoipa::path(
    get, path = "/group-invitations/{join_code}", tag = "groups",
    params(("join_code" = String, Path)),
    responses(
        (status = OK, body = GroupInvitation),
        (status = NOT_FOUND, body = ErrorBody, description = "Also for a removed member"),
    ),
)]
async fn get_group_invitation(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(join_code): Path<String>,
    ClientAddress(address): ClientAddress,
) -> ApiResult<Json<GroupInvitation>> {
    invitations::get_invitation(&state, user.user_id, address, &join_code)
        .await
        .map(Json)
}

/// Join a group
#[utoipa::path(
    post, path = "/groups/join", tag = "groups",
    request_body = JoinRequest,
    responses(
        (status = OK, body = Group),
        (status = NOT_FOUND, body = ErrorBody, description = "Also for a removed member"),
        (
            status = UNPROCESSABLE_ENTITY, body = ErrorBody,
            description = "group_full or too_many_groups",
        ),
    ),
)]
async fn join_group(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    ClientAddress(address): ClientAddress,
    BaseUrl(base_url): BaseUrl,
    Json(request): Json<JoinRequest>,
) -> ApiResult<Json<Group>> {
    let key = invitations::join_group(&state, user.user_id, address, request).await?;
    responses::get_group(&state, key, &base_url).await.map(Json)
}

/// Replace a group's join code
#[utoipa::path(
    post, path = "/groups/{id}/join-code", tag = "groups",
    params(("id" = Uuid, Path)),
    responses(
        (status = OK, body = Group),
        (status = FORBIDDEN, body = ErrorBody, description = "organiser_required"),
    ),
)]
async fn replace_join_code(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
    BaseUrl(base_url): BaseUrl,
) -> ApiResult<Json<Group>> {
    let key = MemberKey::new(user.user_id, id);
    invitations::replace_join_code(&state, key).await?;
    responses::get_group(&state, key, &base_url).await.map(Json)
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct LeaveQuery {
    /// True also withdraws the caller's walks and manual completions.
    #[serde(default)]
    withdraw_streets: bool,
}

/// Leave a group
#[utoipa::path(
    delete, path = "/groups/{id}/membership", tag = "groups",
    params(("id" = Uuid, Path), LeaveQuery),
    responses((status = NO_CONTENT)),
)]
async fn leave_group(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
    Query(query): Query<LeaveQuery>,
) -> ApiResult<StatusCode> {
    let key = MemberKey::new(user.user_id, id);
    members::leave_group(&state, key, query.withdraw_streets).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// List a group's members
#[utoipa::path(
    get, path = "/groups/{id}/members", tag = "groups",
    params(("id" = Uuid, Path)),
    responses(
        (status = OK, body = GroupMembers),
        (status = FORBIDDEN, body = ErrorBody, description = "organiser_required"),
    ),
)]
async fn list_group_members(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<GroupMembers>> {
    let key = MemberKey::new(user.user_id, id);
    let members = members::list_members(&state, key).await?;
    Ok(Json(GroupMembers { members }))
}

/// Change a member's role
#[utoipa::path(
    patch, path = "/groups/{id}/members/{member_id}", tag = "groups",
    params(("id" = Uuid, Path), ("member_id" = Uuid, Path)),
    request_body = GroupMemberUpdate,
    responses(
        (status = NO_CONTENT),
        (status = FORBIDDEN, body = ErrorBody, description = "organiser_required"),
        (status = CONFLICT, body = ErrorBody, description = "last_organiser"),
    ),
)]
async fn update_group_member(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path((id, member_id)): Path<(Uuid, Uuid)>,
    Json(update): Json<GroupMemberUpdate>,
) -> ApiResult<StatusCode> {
    let key = MemberKey::new(user.user_id, id);
    members::set_organiser(&state, key, member_id, update.is_organiser).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Remove a member, who cannot rejoin with the current code
#[utoipa::path(
    delete, path = "/groups/{id}/members/{member_id}", tag = "groups",
    params(("id" = Uuid, Path), ("member_id" = Uuid, Path)),
    responses(
        (status = NO_CONTENT),
        (status = FORBIDDEN, body = ErrorBody, description = "organiser_required"),
    ),
)]
async fn remove_group_member(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path((id, member_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<StatusCode> {
    let key = MemberKey::new(user.user_id, id);
    members::remove_member(&state, key, member_id).await?;
    Ok(StatusCode::NO_CONTENT)
}
