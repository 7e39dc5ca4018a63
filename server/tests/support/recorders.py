from kitcall.realtime.managers import LocalManager
from kitcall.realtime.publisher import EventPublisher


class RecordingPublisher(EventPublisher):
    def __init__(self):
        super().__init__(LocalManager())
        self.published_events = []
        self.disconnected_member_ids = []

    def publish_event(self, event):
        self.published_events.append(event)

    def disconnect_member(self, member_id):
        self.disconnected_member_ids.append(str(member_id))


class RecordingJobQueue:
    def __init__(self):
        self.job_names = []

    def enqueue_job(self, job_name):
        self.job_names.append(job_name)
