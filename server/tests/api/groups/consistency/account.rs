//! One user's part of the model.

use std::collections::BTreeSet;

use chrono::{NaiveDate, TimeDelta};
use geo::Intersects;
use serde_json::json;
use turas_server::schemas::groups::Group;
use turas_server::schemas::walk::Walk;
use uuid::Uuid;

use super::operations::{GroupSelection, MemberOperation, WalkOperation};
use super::recomputation::{decode_boundary, is_within_dates, load_trimming};
use crate::support::{TestApp, TestUser, WalkBuilder};

pub struct Account {
    pub user: TestUser,
    group_ids: BTreeSet<Uuid>,
    pub walks: Vec<ModelWalk>,
    pub marks: Vec<Mark>,
}

pub struct ModelWalk {
    pub walk: Walk,
    pub group_ids: BTreeSet<Uuid>,
    was_switched_off: bool,
}

pub struct Mark {
    pub group_id: Uuid,
    pub street_id: i32,
    pub date: NaiveDate,
}

pub fn select_ids(groups: &[Group], selection: GroupSelection) -> BTreeSet<Uuid> {
    let pairs = groups.iter().zip(selection);
    pairs
        .filter_map(|(group, is_selected)| is_selected.then_some(group.id))
        .collect()
}

impl Account {
    pub async fn register(app: &TestApp, groups: &[Group]) -> Self {
        let user = app.register_user().await;
        for group in groups {
            user.join_group(group).await;
        }
        let group_ids = groups.iter().map(|group| group.id).collect();
        Self {
            user,
            group_ids,
            walks: Vec::new(),
            marks: Vec::new(),
        }
    }

    pub async fn upload_walk(&mut self, walk: WalkBuilder, group_ids: BTreeSet<Uuid>) {
        self.walks.push(ModelWalk {
            group_ids: &group_ids & &self.group_ids,
            walk: self
                .user
                .upload_walk(walk.group_ids(&Vec::from_iter(group_ids)))
                .await,
            was_switched_off: false,
        });
    }

    pub async fn change_walk(
        &mut self,
        app: &TestApp,
        groups: &[Group],
        index: usize,
        operation: WalkOperation,
    ) {
        let ModelWalk {
            walk,
            group_ids,
            was_switched_off,
        } = &mut self.walks[index];
        match operation {
            WalkOperation::SetGroups(selection) => {
                let new_ids = select_ids(groups, selection);
                let edit = json!({ "group_ids": new_ids, "updated_at": app.now() });
                self.user.edit_walk(walk.local_id, edit).await;
                *was_switched_off |= !group_ids.is_subset(&new_ids);
                *group_ids = &new_ids & &(&self.group_ids | group_ids);
            }
            WalkOperation::AdjustEnd { minutes } => {
                let ended_at = walk.started_at + TimeDelta::minutes(minutes);
                let edit = json!({ "adjusted_ended_at": ended_at, "updated_at": app.now() });
                self.user.edit_walk(walk.local_id, edit).await;
            }
            WalkOperation::Delete => {
                let id = self.walks.remove(index).walk.id;
                self.user.delete_walk(id).await.assert_status_success();
            }
            WalkOperation::DeleteInConsole => {
                let id = self.walks.remove(index).walk.id;
                app.execute_sql(&format!("DELETE FROM walks WHERE id = '{id}'"))
                    .await;
            }
        }
    }

    pub async fn change_membership(
        &mut self,
        app: &TestApp,
        group: &Group,
        operation: MemberOperation,
    ) {
        let format_path =
            |street_id| format!("/groups/{}/streets/{street_id}/manual-completion", group.id);
        match operation {
            MemberOperation::Join { include_past_walks } => {
                self.group_ids.insert(group.id);
                if include_past_walks {
                    self.join_with_past_walks(app, group).await
                } else {
                    self.user.join_group(group).await
                }
            }
            _ if !self.group_ids.contains(&group.id) => {}
            MemberOperation::Leave { withdraw_streets } => {
                self.user.leave_group(group, withdraw_streets).await;
                self.group_ids.remove(&group.id);
                if withdraw_streets {
                    self.marks.retain(|mark| mark.group_id != group.id);
                    for walk in &mut self.walks {
                        walk.group_ids.remove(&group.id);
                    }
                }
            }
            MemberOperation::Mark {
                street_id,
                age_days,
            } => {
                let date = app.now().date_naive() - TimeDelta::days(age_days);
                let request = self.user.put(&format_path(street_id));
                if request
                    .json(&json!({ "completed_on": date }))
                    .await
                    .status_code()
                    != 404
                {
                    self.marks.push(Mark {
                        group_id: group.id,
                        street_id,
                        date,
                    });
                }
            }
            MemberOperation::Unmark(_) if self.marks.is_empty() => {}
            MemberOperation::Unmark(index) => {
                let street_id = index.get(&self.marks).street_id;
                self.user.delete(&format_path(street_id)).await;
                self.marks
                    .retain(|mark| (mark.group_id, mark.street_id) != (group.id, street_id));
            }
        }
    }

    async fn join_with_past_walks(&mut self, app: &TestApp, group: &Group) {
        self.user.join_with_past_walks(group).await;
        for ModelWalk {
            walk,
            group_ids,
            was_switched_off,
        } in &mut self.walks
        {
            let lines = load_trimming(app, walk).await.track.lines;
            let enters_area = lines
                .iter()
                .any(|line| decode_boundary(group).intersects(line));
            if enters_area && is_within_dates(group, walk.local_date) && !*was_switched_off {
                group_ids.insert(group.id);
            }
        }
    }
}
