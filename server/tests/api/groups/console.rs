//! Runs the SQL of docs/moderation.md that affects groups.

use super::support::TestGroup;
use crate::community::console::extract_sql;

#[tokio::test]
async fn a_repeated_report_is_reviewed_once() {
    let test = TestGroup::new().await;
    for _ in 0..2 {
        test.member
            .post(&test.format_path("/report"))
            .expect_success()
            .await;
    }

    let review = extract_sql("Review reports", &[]);
    let names: Vec<String> = test
        .app
        .query_column(&format!("SELECT reported_name FROM ({review}) AS review"))
        .await;

    assert_eq!(names, ["June in Kilbride"]);
}

#[tokio::test]
async fn the_operator_can_rename_a_group() {
    let test = TestGroup::new().await;
    let sql = extract_sql(
        "Rename a group",
        &[("group_id", &test.group.id), ("name", &"Kilbride")],
    );

    test.app.execute_sql(&sql).await;

    assert_eq!(test.member.get_group(&test.group).await.name, "Kilbride");
}

#[tokio::test]
async fn deleting_a_group_keeps_its_members_walks() {
    let test = TestGroup::new().await;
    let walk = test.member.upload_walk(test.create_walk()).await;

    test.app
        .execute_sql(&extract_sql(
            "Delete a group",
            &[("group_id", &test.group.id)],
        ))
        .await;

    test.member
        .get(&test.format_path(""))
        .await
        .assert_status_not_found();
    assert_eq!(test.member.get_walk(walk.local_id).await, walk);
}

#[tokio::test]
async fn deleting_the_organiser_promotes_a_member() {
    let test = TestGroup::new().await;

    test.app
        .execute_sql(&extract_sql(
            "Delete a user",
            &[("user_id", &test.organiser.id)],
        ))
        .await;

    assert!(test.member.get_group(&test.group).await.is_organiser);
}
