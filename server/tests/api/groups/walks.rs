use futures_util::future::join_all;
use serde_json::json;
use uuid::Uuid;

use super::support::{TestGroup, create_main_street_walk};
use crate::streets::support::create_walk_along;

#[tokio::test]
async fn a_private_walkers_unshared_walk_completes_its_street() {
    let test = TestGroup::new().await;

    test.member.upload_walk(test.create_walk()).await;

    let progress = test.organiser.get_progress(&test.group).await;
    assert_eq!(progress.group.completed_street_count, 1);
    assert_eq!(progress.completed_sections.0, "0ef70");
}

#[tokio::test]
async fn a_walk_without_group_ids_does_not_count() {
    let test = TestGroup::new().await;

    test.member
        .upload_walk(create_main_street_walk().shared(true))
        .await;

    assert_eq!(test.get_completed_length_m().await, 0);
}

#[tokio::test]
async fn a_walk_by_a_stranger_does_not_count() {
    let test = TestGroup::new().await;

    test.app
        .register_user()
        .await
        .upload_walk(test.create_walk())
        .await;

    assert_eq!(test.get_completed_length_m().await, 0);
}

#[tokio::test]
async fn repeated_and_unknown_group_ids_are_ignored() {
    let test = TestGroup::new().await;
    let group_ids = [test.group.id, Uuid::new_v4(), test.group.id];

    let walk = test
        .member
        .upload_walk(create_main_street_walk().group_ids(&group_ids))
        .await;

    assert_eq!(walk.group_ids, [test.group.id]);
}

#[tokio::test]
async fn a_street_counts_whole_from_90_percent() {
    let test = TestGroup::new().await;

    for (turn_m, expected_length_m) in [(720, 720), (810, 900)] {
        let walk = create_walk_along(&[(-400, 4), (turn_m, 4), (turn_m, -400)]);
        test.member
            .upload_walk(walk.group_ids(&[test.group.id]))
            .await;

        assert_eq!(test.get_completed_length_m().await, expected_length_m);
    }
}

#[tokio::test]
async fn a_street_stays_completed_until_its_last_walk_is_deleted() {
    let test = TestGroup::new().await;
    let first_walk = test.member.upload_walk(test.create_walk()).await;
    let second_walk = test.organiser.upload_walk(test.create_walk()).await;

    test.member.delete_walk(first_walk.id).await;
    assert_eq!(test.get_completed_length_m().await, 900);
    test.organiser.delete_walk(second_walk.id).await;
    assert_eq!(test.get_completed_length_m().await, 0);
}

#[tokio::test]
async fn a_walk_of_a_deleted_group_can_still_join_another() {
    let test = TestGroup::new().await;
    let walk = test.create_walk();
    test.member.upload_walk(walk.clone()).await;
    let other_group = test.member.create_group(json!({})).await;
    test.organiser
        .delete(&test.format_path(""))
        .expect_success()
        .await;

    let edit = walk
        .group_ids(&[test.group.id, other_group.id])
        .updated_at(test.app.now());
    test.member.upload_walk(edit).await;

    assert_eq!(
        test.member.get_group(&other_group).await.completed_length_m,
        900
    );
}

#[tokio::test]
async fn concurrent_writes_and_date_changes_keep_the_counts_correct() {
    let test = TestGroup::new().await;
    let other_group = test.organiser.create_group(json!({})).await;
    let write_walks = join_all((0..4).map(async |index| {
        let user = test.add_member().await;
        user.join_group(&other_group).await;
        let mut group_ids = [test.group.id, other_group.id];
        group_ids.rotate_left(index % 2);
        let create_walk = || create_main_street_walk().group_ids(&group_ids);
        let walk = user.upload_walk(create_walk()).await;
        user.upload_walk(create_walk()).await;
        user.delete_walk(walk.id).await.assert_status_success();
    }));
    let widen_dates = async {
        for day in 10..30 {
            test.patch_group(json!({ "ends_on": format!("2026-07-{day}") }))
                .await
                .assert_status_ok();
        }
    };

    tokio::join!(write_walks, widen_dates);

    let counts: Vec<i32> = test
        .app
        .query_column("SELECT walk_count FROM group_section_counts")
        .await;
    assert_eq!(counts, [4; 20]);
}
